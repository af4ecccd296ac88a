import { Readable } from 'node:stream';

import { msg } from '@curbloop/domain/language';
import { ADDRESS_FILE_LIMITS as LIMITS } from '@curbloop/domain/schemas/places';

import { placeDepotAgain } from '../../accounts/index.js';
import { placeCustomersAgain } from '../../customers/index.js';
import { storeAddressFile } from '../../places/index.js';
import { Problem } from '../files/problem.js';
import { progressReporter } from '../files/progress.js';
import { pointReader } from './address-points.js';
import { servedPostcodes } from './coverage.js';
import { readAddressFile } from './read-address-file.js';

const WHY_NOTHING = {
  incomplete: msg(
    'No row of this file has a house number, a street and coordinates.',
  ),
  elsewhere: msg(
    'This file has no addresses in your ZIP codes. Add its ZIP codes to a zone first.',
  ),
  projected: msg(
    "This file's coordinates are not degrees. Export it again as latitude and longitude (WGS 84).",
  ),
  misplaced: msg(
    "This file's coordinates are far from their ZIP codes. Latitude and longitude may be swapped.",
  ),
};

/** Keeps a county's addresses in the company's ZIPs, or else changes nothing. */
export function importAddresses(ctx, file) {
  const report = progressReporter(ctx, 'addresses');

  return ctx.transaction(async () => {
    const toPoint = pointReader(new Set(await servedPostcodes(ctx)));
    const reasons = { incomplete: 0, elsewhere: 0, projected: 0, misplaced: 0 };
    let kept = 0;

    async function* batches() {
      for await (const { records, bytesRead } of readAddressFile(file.path)) {
        const points = [];

        for (const point of records.map(toPoint)) {
          if (typeof point === 'string') reasons[point] += 1;
          else points.push(point);
        }

        kept += points.length;

        if (kept > LIMITS.points) {
          throw new Problem(
            msg(
              'This file has more than {{points}} addresses to keep. Add your zones first, so that only their ZIP codes are kept.',
            ),
            { points: LIMITS.points.toLocaleString('en-US') },
          );
        }

        if (points.length > 0) yield points;

        report((0.95 * bytesRead) / file.size);
      }
    }

    // The stream reads ahead while the database is busy with the last batch.
    const ahead = Readable.from(batches(), { highWaterMark: 2 });
    const imported = await storeAddressFile(ctx, file.name, ahead);

    if (imported === 0) {
      const commonest = Object.keys(reasons).reduce((one, other) =>
        reasons[other] > reasons[one] ? other : one,
      );

      throw new Problem(WHY_NOTHING[commonest]);
    }

    await placeDepotAgain(ctx);

    const moved = await placeCustomersAgain(ctx);
    const unusable = reasons.incomplete + reasons.projected + reasons.misplaced;
    const repeated = kept - imported;

    return {
      imported,
      skipped: reasons.elsewhere + unusable + repeated,
      skippedAs: { elsewhere: reasons.elsewhere, unusable, repeated },
      pinsMoved: moved,
    };
  });
}
