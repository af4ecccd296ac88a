import { describe, expect, it } from 'vitest';

import { addDays } from '../../src/dates.js';
import { isReminderDue } from '../../src/onboarding/reminders.js';

const startedOn = '2027-01-08';

const EVERY_DAY = Array.from({ length: 20 }, (_, index) => index + 1);

/** The days after sign-up that get a reminder, of those that are checked. */
function reminderDays(visitDay, checkedDays = EVERY_DAY) {
  const nextVisit = visitDay && addDays(startedOn, visitDay);

  return checkedDays.filter((day, index) => {
    const checkedOn = addDays(startedOn, checkedDays[index - 1] ?? 0);

    return isReminderDue(
      { startedOn, nextVisit, checkedOn },
      addDays(startedOn, day),
    );
  });
}

describe('setup reminders', () => {
  it.each([
    [11, [1, 3, 9]],
    [5, [1, 3]],
    [4, [1, 2, 3]],
    [null, [1, 3]],
  ])('for a visit on day %s fall on days %j', (visitDay, days) => {
    expect(reminderDays(visitDay)).toEqual(days);
  });

  it('catch up with one reminder after several days unchecked', () => {
    expect(reminderDays(11, [5, 6, 7, 8, 9, 10])).toEqual([5, 9]);
  });

  it('leave out someone whom the office reminded today', () => {
    const today = addDays(startedOn, 1);

    expect(
      isReminderDue(
        { startedOn, checkedOn: startedOn, remindedOn: today },
        today,
      ),
    ).toBe(false);
  });
});
