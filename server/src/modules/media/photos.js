import { randomUUID } from 'node:crypto';

import { isOffice } from '@curbloop/domain/roles';
import sharp from 'sharp';

import { fieldError, refused, t, unavailable } from '#platform';

import { Photo } from './models.js';

// sharp also reads SVG, which is a document and not a photo.
const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif'];
const MAX_PIXELS = 110_000_000;
const FULL_SIZE = 2000;
const THUMBNAIL_SIZE = 480;

sharp.cache(false);

export const thumbnailOf = (path) => path.replace(/\.\w+$/, '-small$&');

const within = (size) => ({
  width: size,
  height: size,
  fit: 'inside',
  withoutEnlargement: true,
});

const notAPhoto = () =>
  fieldError('file', 'not_a_photo', t('Choose a JPEG, PNG or WebP photo'));

/** Encoding it again turns it upright and drops its metadata, GPS included. */
async function encode(source) {
  const image = sharp(source, { limitInputPixels: MAX_PIXELS });
  const { format, hasAlpha } = await image.metadata();

  if (!FORMATS.includes(format)) throw notAPhoto();

  const extension = hasAlpha ? 'png' : 'jpg';
  const full = await image
    .autoOrient()
    .resize(within(FULL_SIZE))
    .toFormat(extension)
    .toBuffer();
  const small = await sharp(full).resize(within(THUMBNAIL_SIZE)).toBuffer();

  return { extension, full, small };
}

/** Stores an image, from a file's path or a Buffer, and gives its `path`. */
export async function storePhoto(ctx, source) {
  const { extension, full, small } = await encode(source).catch(() => {
    throw notAPhoto();
  });
  const path = `${ctx.company.id}/${randomUUID()}.${extension}`;

  // The record comes first, so that a failure leaves no file that nothing names.
  await Photo.of(ctx).create({ path, uploaderId: ctx.actor?.userId });

  try {
    await ctx.files.write(path, full);
    await ctx.files.write(thumbnailOf(path), small);
  } catch (error) {
    ctx.log.error({ error }, 'File storage failed');

    throw unavailable(t("Photos can't be saved right now. Try again later."));
  }

  return path;
}

/**
 * Call it to put photos on a record. It refuses paths that aren't the caller's
 * uploads, though the office may use any, and holds off their removal.
 */
export async function requirePhotos(ctx, paths) {
  const path = [...new Set(paths)].filter(Boolean);

  if (path.length === 0) return;

  const mayUseAny = !ctx.actor || isOffice(ctx.actor.role);
  const where = mayUseAny ? { path } : { path, uploaderId: ctx.actor.userId };

  const photos = await Photo.of(ctx).findAll({
    where,
    lock: 'KEY SHARE',
    raw: true,
  });

  if (photos.length < path.length) {
    throw refused(
      'unknown_photo',
      t("That photo wasn't uploaded. Add it again."),
    );
  }

  if (photos.some(({ attached }) => !attached)) {
    await Photo.of(ctx).update({ attached: true }, { where });
  }
}
