export { useUploadProgress } from './useUploadProgress';
export { usePickFile } from './usePickFile';
