export { Photo } from './Photo';
export { PhotoCapture } from './PhotoCapture';
export { PhotoGrid } from './PhotoGrid';
export { PhotoSlot } from './PhotoSlot';
export { PhotoViewer } from './PhotoViewer';
export { usePhotoSource } from './usePhotoSource';
