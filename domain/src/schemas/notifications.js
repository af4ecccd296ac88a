import { z } from 'zod';

import { msg } from '../language.js';
import { flag, id, language, listQuery, requiredText } from './fields.js';

export const notificationQuery = listQuery({ unread: flag.optional() });

/** With no ids, all of them. */
export const idChoice = z.object({ ids: z.array(id).max(200).optional() });

export const deliveryQuery = listQuery();

export const messageParams = z.object({
  kind: z.string().max(60),
  language,
});

export const messageSwitch = z.object({ enabled: z.boolean() });

export const messageWording = z.object({
  subject: requiredText(150, msg('Enter a subject')),
  body: requiredText(1200, msg('Enter a message')),
});

export const unsubscribeParams = z.object({ token: z.string().max(200) });
