import { Photo } from './models.js';
import { thumbnailOf } from './photos.js';

/** Every record that can show a photo. One upload may be on several. */
const USES = `
  SELECT id FROM companies WHERE id = $companyId AND logo_path = $path
  UNION ALL SELECT id FROM campaigns
    WHERE company_id = $companyId AND design ->> 'photoPath' = $path
  UNION ALL SELECT id FROM customers
    WHERE company_id = $companyId AND placement_photo_path = $path
  UNION ALL SELECT id FROM jobs
    WHERE company_id = $companyId AND $path = ANY(photo_paths)
  UNION ALL SELECT id FROM notices
    WHERE company_id = $companyId AND $path = ANY(photo_paths)
  UNION ALL SELECT id FROM messages
    WHERE company_id = $companyId AND photo_path = $path
  LIMIT 1`;

/** Deletes photos for good. Files don't roll back, so call it from a job. */
export async function removePhotos(ctx, paths) {
  for (const photo of await Photo.of(ctx).findAll({ where: { path: paths } })) {
    await ctx.files.remove(photo.path);
    await ctx.files.remove(thumbnailOf(photo.path));
    await photo.destroy();
  }
}

/** The same for all that someone uploaded, in use or not. */
export async function removeUploadsOf(ctx, uploaderId) {
  const photos = await Photo.of(ctx).findAll({ where: { uploaderId } });

  await removePhotos(
    ctx,
    photos.map(({ path }) => path),
  );
}

/** Deletes a photo once this has committed, unless a record still shows it. */
export const releasePhoto = (ctx, path) =>
  ctx.enqueue('remove-unused-photo', { path });

/** The same for the photo that an edit takes off a record, if it does. */
export async function releaseReplacedPhoto(ctx, oldPath, newPath) {
  if (oldPath && oldPath !== newPath) await releasePhoto(ctx, oldPath);
}

export async function removeUnusedPhoto(ctx, { path }) {
  const uses = await ctx.sql(USES, { path });

  if (uses.length === 0) await removePhotos(ctx, [path]);
}
