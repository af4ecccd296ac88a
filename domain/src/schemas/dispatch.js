import { z } from 'zod';

import { msg } from '../language.js';
import { REPORT_REASONS } from '../messaging/reports.js';
import { binsInput } from './catalog.js';
import { customerSelection } from './customers.js';
import {
  date,
  flag,
  id,
  keyOf,
  listQuery,
  requiredText,
  text,
} from './fields.js';
import { bulkMessage, post } from './messaging.js';

export const MAX_NOTE_LENGTH = 500;

export const reportQuery = listQuery({
  open: flag.optional(),
  jobId: id.optional(),
  routeId: id.optional(),
});

export const reportInput = post
  .extend({
    reason: keyOf(REPORT_REASONS, msg('Choose one')),
    jobId: id.optional(),
    routeId: id.optional(),
    note: text(MAX_NOTE_LENGTH).default(''),
    bins: binsInput.optional(),
  })
  .refine(
    ({ reason, jobId, routeId }) =>
      REPORT_REASONS[reason].about === 'stop' ? jobId : routeId,
    { path: ['reason'], error: msg('Say which stop or route this is about') },
  );

/** What the office gives with each answer to a report. */
export const ACTION_INPUTS = {
  close: z.object({}),
  message: bulkMessage,
  send_to_end: z.object({}),
  move: z.object({ routeId: id }),
  skip: z.object({ reason: requiredText(80, msg('Choose a reason')) }),
  correct_bins: z.object({ bins: binsInput }),
  set_gate_code: z.object({
    gateCode: requiredText(40, msg('Enter the gate code')),
  }),
};

export const reportAction = z.discriminatedUnion(
  'action',
  Object.entries(ACTION_INPUTS).map(([action, input]) =>
    input.extend({ action: z.enum([action]) }),
  ),
  msg('Choose one'),
);

export const customerMessageInput = customerSelection.safeExtend(
  bulkMessage.shape,
);

const stopChoice = { routeId: id.optional(), date: date.optional() };

const routeOrDay = (schema) =>
  schema.refine((choice) => Boolean(choice.routeId) !== Boolean(choice.date), {
    path: ['date'],
    error: msg('Choose either a route or a day'),
  });

export const audienceQuery = routeOrDay(z.object(stopChoice));

export const routeMessageInput = routeOrDay(bulkMessage.extend(stopChoice));
