import { subDays } from 'date-fns/subDays';
import { Op } from 'sequelize';

import { Photo } from './models.js';
import { thumbnailOf } from './photos.js';

/** Far longer than a phone stays offline between an upload and its stop. */
const UNATTACHED_DAYS = 90;
const BATCH = 500;

/** Every record that can show a photo. One upload may be on several. */
const IN_USE = `
  SELECT DISTINCT path FROM unnest($paths::text[]) AS path JOIN (
    SELECT id AS company_id, logo_path AS path FROM companies
    UNION ALL SELECT company_id, design ->> 'photoPath' FROM campaigns
    UNION ALL SELECT company_id, placement_photo_path FROM customers
    UNION ALL SELECT company_id, unnest(photo_paths) FROM jobs
    UNION ALL SELECT company_id, unnest(photo_paths) FROM notices
    UNION ALL SELECT company_id, photo_path FROM messages
  ) AS uses USING (path)
  WHERE company_id = $companyId`;

const pathsOf = (photos) => photos.map(({ path }) => path);

export async function removeFiles(ctx, { paths }) {
  for (const path of paths) {
    await ctx.files.remove(path);
    await ctx.files.remove(thumbnailOf(path));
  }
}

/** Files don't roll back, so they go once their records have. */
const removeWhere = (ctx, where) =>
  ctx.transaction(async () => {
    const paths = pathsOf(await Photo.of(ctx).findAll({ where }));

    if (paths.length === 0) return;

    await Photo.of(ctx).destroy({ where: { path: paths } });
    await ctx.enqueue('remove-photo-files', { paths });
  });

/** Deletes photos for good, in use or not. */
export const removePhotos = (ctx, paths) => removeWhere(ctx, { path: paths });

/** The same for all that someone uploaded. */
export const removeUploadsOf = (ctx, uploaderId) =>
  removeWhere(ctx, { uploaderId });

/** The lock waits for anyone who is attaching one, so that their use is seen. */
const removeUnused = (ctx, where) =>
  ctx.transaction(async () => {
    const paths = pathsOf(
      await Photo.of(ctx).findAll({ where, limit: BATCH, lock: 'UPDATE' }),
    );
    const used = pathsOf(await ctx.sql(IN_USE, { paths }));

    await Photo.of(ctx).update({ attached: true }, { where: { path: used } });
    await removePhotos(
      ctx,
      paths.filter((path) => !used.includes(path)),
    );
  });

/** Deletes a photo once this has committed, unless a record still shows it. */
export const releasePhoto = (ctx, path) =>
  ctx.enqueue('remove-unused-photo', { path });

/** The same for the photo that an edit takes off a record, if it does. */
export async function releaseReplacedPhoto(ctx, oldPath, newPath) {
  if (oldPath && oldPath !== newPath) await releasePhoto(ctx, oldPath);
}

export const removeUnusedPhoto = (ctx, { path }) => removeUnused(ctx, { path });

/** Sweep: removes old uploads that were never put on any record. */
export async function removeAbandonedPhotos(ctx) {
  const where = {
    attached: false,
    createdAt: { [Op.lt]: subDays(ctx.now(), UNATTACHED_DAYS) },
  };

  if (await Photo.of(ctx).findOne({ where })) await removeUnused(ctx, where);
}
