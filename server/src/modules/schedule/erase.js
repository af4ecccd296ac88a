import { removePhotos } from '../media/index.js';
import { Job, Subscription } from './models.js';
import { withdrawJobs } from './visits/cancel.js';

/** The books keep each visit's date and price, and nothing of the home. */
export async function forgetCustomer(ctx, { customer }) {
  const where = { customerId: customer.id };
  const jobs = await Job.of(ctx).findAll({ where });
  const paths = jobs.flatMap((job) => job.photoPaths);

  await withdrawJobs(ctx, jobs, 'ended');
  await Job.of(ctx).update(
    { photoPaths: [], beforePhotoPaths: [], skipNote: null },
    { where },
  );
  await Subscription.of(ctx).update(
    { cancelReason: null, nextVisit: null },
    { where },
  );

  if (paths.length > 0) await ctx.enqueue('remove-visit-photos', { paths });
}

/** Spares any photo that the office also put on another customer's visit. */
export async function removeVisitPhotos(ctx, { paths }) {
  const unused = await ctx.sql(
    `SELECT unnest($paths::text[]) AS path
     EXCEPT SELECT unnest(photo_paths) FROM jobs
     WHERE company_id = $companyId AND photo_paths && $paths::text[]`,
    { paths },
  );

  await removePhotos(
    ctx,
    unused.map(({ path }) => path),
  );
}
