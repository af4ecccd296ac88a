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

/** Gives a filter that passes only the first row of each building. */
function firstOfBuilding() {
  const numbersByStreet = new Map();

  return ({ streetKey, postcode, number }) => {
    const street = `${postcode} ${streetKey}`;
    const numbers = numbersByStreet.get(street) ?? new Set();

    // A number takes far less memory than its text.
    const key = String(Number(number)) === number ? Number(number) : number;

    if (numbers.has(key)) return false;

    numbersByStreet.set(street, numbers.add(key));

    return true;
  };
}

const REPLACING_OLDER = `
  ON CONFLICT (company_id, street_stem, street_key, postcode, number)
  DO UPDATE SET (file_id, street, lat, lng) =
    (excluded.file_id, excluded.street, excluded.lat, excluded.lng)`;

/** A first file has no points to replace, and loads faster for not looking. */
async function savePoints(ctx, points, { fileId, isFirstFile }) {
  const columns = COLUMNS.map((column) => [
    column,
    points.map((point) => point[column]),
  ]);

  await ctx.sql(
    `INSERT INTO address_points (company_id, file_id, street_stem, street_key,
       postcode, number, street, lat, lng)
     SELECT $companyId::uuid, $fileId::uuid, unnest($streetStem::text[]),
       unnest($streetKey::text[]), unnest($postcode::text[]),
       unnest($number::text[]), unnest($street::text[]),
       unnest($lat::float[]), unnest($lng::float[])
     ${isFirstFile ? '' : REPLACING_OLDER}`,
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

  const isFirstFile = (await AddressFile.of(ctx).count()) === 0;
  const { id } = await AddressFile.of(ctx).create({ name });
  const isFirstRow = firstOfBuilding();

  for await (const points of batches) {
    await savePoints(ctx, points.filter(isFirstRow), {
      fileId: id,
      isFirstFile,
    });
  }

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
