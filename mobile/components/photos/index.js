export { Photo } from './Photo';
export { PhotoCapture } from './PhotoCapture';
export { PhotoGrid } from './PhotoGrid';
export { PhotoSlot } from './PhotoSlot';
export { usePhotoSource } from './usePhotoSource';
