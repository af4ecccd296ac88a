import { msg } from '@curbloop/domain/language';

import { companyApi } from '../../services/api/company';
import { mediaApi } from '../../services/api/media';
import { filePartOf } from '../../services/device/filePart';
import { pickPhoto } from '../../services/device/photos';
import { useAction } from '../data';

export const useUpdateCompany = () =>
  useAction(companyApi.update, {
    refetch: ['me'],
    done: msg('Company details saved'),
  });

async function chooseLogo() {
  const logo = await pickPhoto({ isArtwork: true });

  if (!logo) return;

  const { path } = await mediaApi.upload(await filePartOf(logo.uri));

  await companyApi.update({ logoPath: path });
}

export const useChooseLogo = () => useAction(chooseLogo, { refetch: ['me'] });
