import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';

import { addressPointsApi } from '../../services/api/addressPoints';
import { useAction } from '../data';
import { useUploadProgress } from '../imports';

export const useAddressFiles = () =>
  useQuery({
    queryKey: ['address-points', 'files'],
    queryFn: addressPointsApi.summary,
  });

export function useUploadAddressFile() {
  const { progress, onProgress } = useUploadProgress('addresses');

  const upload = useAction(
    (file) => addressPointsApi.upload(file.part, { onProgress }),
    {
      onMutate: () => onProgress(0),
      refetch: ['address-points', 'customers', 'routes'],
    },
  );

  return { ...upload, progress };
}

export const useRemoveAddressFile = () =>
  useAction(addressPointsApi.removeFile, {
    refetch: ['address-points'],
    done: msg('Address file removed'),
  });
