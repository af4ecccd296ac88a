export { useDownload } from './useDownload';
export { usePhotoUpload } from './usePhotoUpload';
