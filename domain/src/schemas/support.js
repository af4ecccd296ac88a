import { z } from 'zod';

import { msg } from '../language.js';
import { listQuery, optional, requiredText, text } from './fields.js';

const MAX_LENGTH = 5000;

export const ticketInput = z.object({
  subject: requiredText(120, msg('Say in a few words what it is about')),
  body: requiredText(MAX_LENGTH, msg('Describe what happened')),
});

export const replyInput = z.object({
  body: requiredText(MAX_LENGTH, msg('Write a reply')),
});

/** Support may close a ticket without a word. */
export const answerInput = z
  .object({ body: optional(text(MAX_LENGTH)), close: z.boolean().optional() })
  .refine(({ body, close }) => body || close, {
    path: ['body'],
    message: msg('Write an answer'),
  });

export const ticketsQuery = listQuery({
  status: z.enum(['open', 'closed']).optional(),
});

export const ticketLinkParams = z.object({ token: z.string().max(200) });
