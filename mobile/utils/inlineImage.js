import { mediaUrl } from './mediaUrl';

/** A stored picture as a `data:` address, which is what iOS can print. */
export async function inlineImage(url) {
  const picture = await (await fetch(mediaUrl(url))).blob();
  const reader = new FileReader();

  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(picture);
  });
}
