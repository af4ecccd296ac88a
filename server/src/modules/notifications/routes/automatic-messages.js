import { LANGUAGES } from '@curbloop/domain/language';
import { OWNER } from '@curbloop/domain/roles';
import {
  messageParams,
  messageSwitch,
  messageWording,
} from '@curbloop/domain/schemas/notifications';

import { route, t } from '#platform';

import { readerIn, wordFor } from '../readers.js';
import {
  allDefinitions,
  checkTemplate,
  definitionOf,
  GROUPS,
  isOn,
  ownerChoices,
  wordingKey,
  wordingOf,
} from '../templates.js';

function presentMessage(ctx, choices, definition) {
  const { kind, title, when, fields, sample } = definition;

  const presentWording = (reader) => ({
    ...wordingOf(choices, definition, reader),
    sample: wordFor(reader, sample),
  });

  return {
    kind,
    title: t(title),
    group: t(GROUPS[definition.group]),
    when: when ? t(when) : null,
    enabled: isOn(choices, definition),
    fields: Object.fromEntries(
      Object.entries(fields).map(([name, label]) => [name, t(label)]),
    ),
    wordings: Object.fromEntries(
      LANGUAGES.map((language) => [
        language,
        presentWording(readerIn(ctx, language)),
      ]),
    ),
  };
}

async function saveChoice(ctx, definition, changes) {
  const choices = await ownerChoices.change(ctx, changes);

  await ctx.changed(['automatic-messages', 'onboarding']);

  return presentMessage(ctx, choices, definition);
}

export const automaticMessageRoutes = [
  route('GET /companies/:companyId/automatic-messages', {
    summary: 'List the automatic messages, with their wording in each language',
    roles: OWNER,

    async handle(ctx) {
      const choices = await ownerChoices.read(ctx);
      const items = allDefinitions().map((definition) =>
        presentMessage(ctx, choices, definition),
      );

      return { items, nextCursor: null };
    },
  }),

  route('PATCH /companies/:companyId/automatic-messages/:kind', {
    summary: 'Switch an automatic message on or off',
    roles: OWNER,
    params: messageParams.pick({ kind: true }),
    body: messageSwitch,

    handle: (ctx, { params: { kind }, body }) =>
      saveChoice(ctx, definitionOf(kind), { [kind]: body.enabled }),
  }),

  route('PUT /companies/:companyId/automatic-messages/:kind/:language', {
    summary: 'Reword an automatic message in one language',
    roles: OWNER,
    params: messageParams,
    body: messageWording,

    handle(ctx, { params: { kind, language }, body }) {
      const definition = definitionOf(kind);

      checkTemplate(body.subject, definition.fields, 'subject');
      checkTemplate(body.body, definition.fields, 'body');

      return saveChoice(ctx, definition, {
        [wordingKey(kind, language)]: body,
      });
    },
  }),

  route('DELETE /companies/:companyId/automatic-messages/:kind/:language', {
    summary: 'Go back to the standard wording in one language',
    roles: OWNER,
    params: messageParams,

    handle: (ctx, { params: { kind, language } }) =>
      saveChoice(ctx, definitionOf(kind), {
        [wordingKey(kind, language)]: null,
      }),
  }),
];
