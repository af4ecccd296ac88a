import { msg } from '@curbloop/domain/language';

import { headingKey } from '../files/header.js';
import { Problem } from '../files/problem.js';

const FREQUENCY_WORDS = Object.entries({
  weekly: 'weekly everyweek',
  biweekly: 'biweekly every2weeks everytwoweeks everyotherweek fortnightly',
  every_4_weeks: 'every4weeks everyfourweeks 4weeks 4weekly',
  monthly: 'monthly everymonth onceamonth',
  every_8_weeks: 'every8weeks everyeightweeks 8weeks 8weekly',
  quarterly: 'quarterly every3months everythreemonths',
  one_time: 'onetime once oneoff single',
});

/** The plan with this name, or else the only one that comes this often. */
export function findPlan(plans, value) {
  const key = headingKey(value);
  const [frequency] =
    FREQUENCY_WORDS.find(([, words]) => words.split(' ').includes(key)) ?? [];

  const matches = [
    (plan) => plan.name === value,
    (plan) => key && headingKey(plan.name) === key,
    (plan) => plan.frequency === frequency,
  ]
    .map((test) => plans.filter(test))
    .find((found) => found.length > 0);

  if (matches?.length === 1) return matches[0];

  throw new Problem(
    matches
      ? msg('"{{value}}" could be several of your plans. Use the name of one.')
      : msg(
          'You have no plan called "{{value}}". Add it, or leave that column out.',
        ),
    { value },
  );
}
