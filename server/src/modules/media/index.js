import {
  removeAbandonedPhotos,
  removeFiles,
  removeUnusedPhoto,
} from './removal.js';
import { routes } from './routes.js';

export { photoLink, presentPhoto } from './links.js';
export { requirePhotos, storePhoto } from './photos.js';
export {
  releasePhoto,
  releaseReplacedPhoto,
  removePhotos,
  removeUploadsOf,
} from './removal.js';

export const mediaModule = {
  name: 'media',
  routes,
  jobs: {
    'remove-unused-photo': { handle: removeUnusedPhoto },
    'remove-photo-files': { handle: removeFiles },
  },
  sweeps: [removeAbandonedPhotos],
};
