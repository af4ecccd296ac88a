import { AddressFile } from './models.js';

const COLUMNS = [
  'streetStem',
  'streetKey',
  'postcode',
  'number',
  'street',
  'lat',
  'lng',
];

export const listAddressFiles = (ctx) =>
  AddressFile.of(ctx).findAll({ order: [['createdAt', 'DESC']] });

/** A newer file moves a point. Within one file, a building's first row wins. */
async function savePoints(ctx, fileId, points) {
  const columns = COLUMNS.map((column) => [
    column,
    points.map((point) => point[column]),
  ]);

  await ctx.sql(
    `INSERT INTO address_points (company_id, file_id, street_stem, street_key,
       postcode, number, street, lat, lng)
     SELECT DISTINCT ON (stem, key, postcode, number)
       $companyId::uuid, $fileId::uuid, stem, key, postcode, number, street, lat, lng
     FROM unnest($streetStem::text[], $streetKey::text[], $postcode::text[],
       $number::text[], $street::text[], $lat::float[], $lng::float[])
       WITH ORDINALITY AS point(stem, key, postcode, number, street, lat, lng, row)
     ORDER BY stem, key, postcode, number, row
     ON CONFLICT (company_id, street_stem, street_key, postcode, number)
     DO UPDATE SET (file_id, street, lat, lng) =
       (excluded.file_id, excluded.street, excluded.lat, excluded.lng)
     WHERE address_points.file_id <> excluded.file_id`,
    { ...Object.fromEntries(columns), fileId },
  );
}

/** Counts each file's points, and forgets a file that has none left. */
async function recount(ctx) {
  const counts = await ctx.sql(
    `SELECT file_id AS id, json_object_agg(postcode, points) AS "pointsByPostcode"
     FROM (
       SELECT file_id, postcode, count(*) AS points FROM address_points
       WHERE company_id = $companyId GROUP BY file_id, postcode
     ) AS counted
     GROUP BY file_id`,
  );

  for (const file of await listAddressFiles(ctx)) {
    const counted = counts.find(({ id }) => id === file.id);

    await (counted ? file.update(counted) : file.destroy());
  }
}

/**
 * Stores a file's points from an async iterable of batches, and gives how many
 * buildings that came to. Call it in a transaction.
 */
export async function storeAddressFile(ctx, name, batches) {
  await ctx.lock('address-files');

  const { id } = await AddressFile.of(ctx).create({ name });

  for await (const points of batches) await savePoints(ctx, id, points);

  await recount(ctx);
  await ctx.changed(['address-points']);

  return pointCount(await AddressFile.of(ctx).findOne({ where: { id } }));
}

const pointCount = (file) =>
  Object.values(file?.pointsByPostcode ?? {}).reduce(
    (sum, count) => sum + count,
    0,
  );

/** Customers keep the pins that the file gave them. */
export async function removeAddressFile(ctx, id) {
  await ctx.lock('address-files');

  const file = await AddressFile.of(ctx).find(id);

  await file.destroy();
  await ctx.changed(['address-points']);

  return file;
}

export const presentAddressFile = (file) => ({
  id: file.id,
  name: file.name,
  points: pointCount(file),
  pointsByPostcode: file.pointsByPostcode,
  createdAt: file.createdAt,
});
