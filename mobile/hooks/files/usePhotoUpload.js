import { mediaApi } from '../../services/api/media';
import { filePartOf } from '../../services/device/filePart';
import { useAction } from '../data';

/** Uploads a picked photo now, and gives `{ path, url }`. */
export const usePhotoUpload = () =>
  useAction(async ({ uri }) => mediaApi.upload(await filePartOf(uri)));
