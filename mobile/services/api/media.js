import { api } from './client';

const PHOTO_TIMEOUT_MS = 120_000;

export const mediaApi = {
  /** Gives `{ path, url }`. */
  upload: (file, options) =>
    api.upload('/media', file, { timeout: PHOTO_TIMEOUT_MS, ...options }),
};
