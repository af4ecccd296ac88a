import { timingSafeEqual } from 'node:crypto';

import { digest } from '#platform';

import { thumbnailOf } from './photos.js';

const HOUR_MS = 3_600_000;

const signatureOf = (ctx, path, expires) =>
  ctx.signer.mac('photo', `${path} ${expires}`);

/**
 * A link that lasts one to two hours. It stays the same through each hour, so
 * that devices can cache the photo.
 */
export function photoLink(ctx, path) {
  if (!path) return null;

  const expires = (Math.floor(ctx.now() / HOUR_MS) + 2) * HOUR_MS;
  const signature = signatureOf(ctx, path, expires);

  return `/media/${path}?${new URLSearchParams({ expires, signature })}`;
}

export function isLinkValid(ctx, path, { expires, signature }) {
  const [given, expected] = [signature, signatureOf(ctx, path, expires)].map(
    (text) => Buffer.from(digest(text)),
  );

  return timingSafeEqual(given, expected) && Number(expires) > ctx.now();
}

export const presentPhoto = (ctx, path) =>
  path && {
    path,
    url: photoLink(ctx, path),
    thumbnailUrl: photoLink(ctx, thumbnailOf(path)),
  };
