import { describe, expect, it } from 'vitest';

import { assess } from '../../src/onboarding/checklist.js';

const TODAY = '2027-01-08';

const READY = {
  takesCards: true,
  sendsWelcome: true,
  hasCard: true,
  hasPlacement: true,
  hasPaid: false,
  hasAddressFile: true,
  pinSource: 'manual',
  welcomeStatuses: ['sent'],
  nextVisit: '2027-01-12',
  cleanedOn: null,
  skippedOn: null,
  waivers: {},
};

const NO_FILE = { hasAddressFile: false, nextVisit: TODAY };

const judge = (changes) => assess({ ...READY, ...changes }, TODAY);

describe('the stage of a new customer', () => {
  it.each([
    [{}, 'ready', []],
    [{ hasCard: false, nextVisit: '2027-01-11' }, 'needs_info', ['card']],
    [{ hasCard: false, nextVisit: '2027-01-10' }, 'at_risk', ['card']],
    [{ pinSource: 'interpolated', nextVisit: TODAY }, 'at_risk', ['pin']],
    [{ ...NO_FILE, pinSource: 'postcode' }, 'needs_info', ['pin']],
    [{ ...NO_FILE, pinSource: null }, 'at_risk', ['pin']],
    [{ nextVisit: null }, 'needs_info', ['firstVisit']],
    [{ nextVisit: '2027-01-07' }, 'missed', ['firstClean']],
    [{ skippedOn: '2027-01-05' }, 'missed', ['firstClean']],
    [{ hasPaid: true }, 'ready', []],
    [{ cleanedOn: TODAY, hasPlacement: false }, 'needs_info', ['firstPayment']],
    [{ cleanedOn: TODAY, hasPaid: true, hasCard: false }, 'complete', []],
    [{ cleanedOn: TODAY, waivers: { firstPayment: {} } }, 'complete', []],
    [{ hasCard: false, waivers: { card: {} } }, 'ready', []],
    [{ hasCard: false, takesCards: false }, 'ready', []],
  ])('with %j is %s', (changes, stage, blockers) => {
    expect(judge(changes)).toMatchObject({ stage, blockers });
  });

  it.each([
    [['failed', 'sent'], 'done'],
    [['failed', 'skipped'], 'failed'],
    [['queued'], 'queued'],
    [['skipped'], 'open'],
  ])('takes a welcome whose copies are %j as %s', (welcomeStatuses, state) => {
    expect(judge({ welcomeStatuses }).states.welcome).toBe(state);
  });
});
