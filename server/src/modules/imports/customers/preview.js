import { t, toCsv } from '#platform';

import { excerpt } from '../files/problem.js';

const MAX_EXAMPLES = 200;

export const describeColumns = ({ headings, rows }, mapping) =>
  headings.map((heading, index) => {
    const sample = rows.find(({ cells }) => cells[index])?.cells[index] ?? '';

    return {
      heading: excerpt(heading),
      field: mapping[index] ?? null,
      sample: excerpt(sample.replaceAll('\n', ', '), 60),
    };
  });

const explain = ({ problems }) =>
  problems.map((problem) => problem.explain()).join(' ');

const whoIs = ({ row, name, address }) => ({
  row,
  name: excerpt(name),
  address: address?.line ?? null,
});

const describeChange = (entry) => ({
  ...whoIs(entry),
  status: entry.service.status,
  bins: entry.service.bins,
  planName: entry.service.terms?.plan.name,
  totalCents: entry.service.terms?.priceCents,
  firstDate: entry.service.terms?.firstDate,
  balanceCents: entry.account.openingBalanceCents,
  changed: entry.changed,
});

/** The problem rows as they came, to be corrected and imported in their turn. */
const problemCsv = (headings, entries) =>
  toCsv([
    [t('Row'), t('Problem'), ...headings],
    ...entries.map((entry) => [entry.row, entry.message, ...entry.cells]),
  ]);

/** What an import did, or would do. */
export function summarize({ headings }, entries) {
  const those = (outcome) =>
    entries.filter((entry) => entry.outcome === outcome);
  const examples = (outcome) =>
    those(outcome).slice(0, MAX_EXAMPLES).map(describeChange);

  const troubled = entries
    .filter(({ problems }) => problems.length > 0)
    .map((entry) => ({ ...entry, message: explain(entry) }));

  return {
    created: those('created').length,
    updated: those('updated').length,
    unchanged: those('unchanged').length,
    leftOut: those('leftOut').length,
    withoutPlan: those('created').filter(({ service }) => service.lacksPlan)
      .length,
    examples: { created: examples('created'), updated: examples('updated') },
    problems: troubled.map((entry) => ({
      ...whoIs(entry),
      message: entry.message,
      isLeftOut: entry.outcome === 'leftOut',
    })),
    problemCsv: troubled.length > 0 ? problemCsv(headings, troubled) : null,
  };
}
