import { routes } from './routes.js';

export { photoLink, presentPhoto } from './links.js';
export {
  removePhotos,
  removeUploadsOf,
  requirePhotos,
  storePhoto,
} from './photos.js';

export const mediaModule = { name: 'media', routes };
