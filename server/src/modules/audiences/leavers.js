/** SQL about those who left, which the lists and the dashboard both use. */
import {
  USUAL_CANCEL_LABELS,
  USUAL_CANCEL_REASONS,
} from '@curbloop/domain/schedule/cancel-reasons';

/** Whether the subscription `held` was recurring and running at an instant. */
export const wasRunningAt = (instant) =>
  `held.frequency <> 'one_time' AND held.created_at <= ${instant}
   AND coalesce(least(held.cancelled_at, held.paused_at) > ${instant}, true)
   AND NOT held.past_pauses @> ${instant}::timestamptz`;

/** A customer's key in `CANCEL_REASONS`, going by their last plan. */
export const cancelReasonOf = (bind) =>
  `coalesce((
     SELECT CASE WHEN cancel_reason IS NOT NULL THEN coalesce(
       (${bind(Object.keys(USUAL_CANCEL_REASONS))}::text[])
         [array_position(${bind(USUAL_CANCEL_LABELS)}::text[], cancel_reason)],
       'other'
     ) END
     FROM subscriptions
     WHERE company_id = $companyId AND customer_id = customers.id
     ORDER BY created_at DESC LIMIT 1
   ), 'none')`;
