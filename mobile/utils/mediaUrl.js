import { API_URL } from '../config';

/** Makes the server's `/media/…` links loadable. Other addresses pass through. */
export const mediaUrl = (url) =>
  url?.startsWith('/media/') ? `${API_URL}${url}` : url;
