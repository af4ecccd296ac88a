export { useCopyLink } from './useCopyLink';
export { useDownload } from './useDownload';
export { useInlineImage } from './useInlineImage';
export { usePhotoUpload } from './usePhotoUpload';
