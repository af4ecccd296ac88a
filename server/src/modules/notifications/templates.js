import { msg } from '@curbloop/domain/language';
import { templateProblem } from '@curbloop/domain/notices/templates';

import { conflict, defineSettings, fieldError, notFound, t } from '#platform';

/** The headings of the owner's list, in its order. */
export const GROUPS = {
  onboarding: msg('New customers'),
  visits: msg('Visits and plans'),
  billing: msg('Billing'),
  rewards: msg('Referrals and gifts'),
  other: msg('Other'),
};

const definitions = new Map();

/** By kind, whether it is on; by kind and language, the owner's own wording. */
export const ownerChoices = defineSettings('automatic-messages', {});

export const wordingKey = (kind, language) => `${kind} ${language}`;

/**
 * Declares an automatic message, which the owner can then edit or switch off:
 * `{kind, title, subject, body, fields, sample, action, when}`. `fields` has a
 * label by name, and `sample` a value by name, or `({t, format}) => values`.
 * `action` labels its button. The owner finds it under its `group`, with `when`
 * saying when it goes.
 */
export function defineNotice(definition) {
  definitions.set(definition.kind, {
    group: 'other',
    fields: {},
    sample: {},
    ...definition,
  });

  return definitions.get(definition.kind);
}

export const allDefinitions = () =>
  Object.keys(GROUPS).flatMap((name) =>
    [...definitions.values()].filter(({ group }) => group === name),
  );

export function definitionOf(kind) {
  if (!definitions.has(kind)) throw notFound();

  return definitions.get(kind);
}

export const isOn = (choices, { kind }) => choices[kind] !== false;

export const isNoticeOn = async (ctx, definition) =>
  isOn(await ownerChoices.read(ctx), definition);

export async function refuseIfSwitchedOff(ctx, definition) {
  if (!(await isNoticeOn(ctx, definition))) {
    throw conflict(
      'message_off',
      t(
        'This message is switched off. The owner can turn it on in Automatic messages.',
      ),
    );
  }
}

export function wordingOf(choices, definition, reader) {
  const own = choices[wordingKey(definition.kind, reader.language)];
  const translate = (text) => reader.t(text, { skipInterpolation: true });

  return {
    subject: own?.subject ?? translate(definition.subject),
    body: own?.body ?? translate(definition.body),
    action: definition.action ? translate(definition.action) : null,
    isEdited: Boolean(own),
  };
}

/** Refuses, beside a form's field, a template that could not be filled in. */
export function checkTemplate(template, fields, formField = 'template') {
  const problem = templateProblem(template, fields);

  if (problem) {
    const message = t(problem.message, { field: problem.field });

    throw fieldError(formField, 'bad_template', message);
  }
}
