import { skipToken, useQuery } from '@tanstack/react-query';

import { photoStore } from '../../services/device/photoStore';

/** The address to show for a photo that is kept on this device. */
export const useKeptPhoto = (name) =>
  useQuery({
    queryKey: ['kept-photos', name],
    queryFn: name ? () => photoStore.uriOf(name) : skipToken,
    staleTime: 'static',
  }).data;
