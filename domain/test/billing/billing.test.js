import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  addUp,
  lineOf,
  linesTotalling,
  sumCents,
} from '../../src/billing/bills.js';
import { nextRetry } from '../../src/billing/dunning.js';
import { applyMovements, spendBalances } from '../../src/billing/ledger.js';
import { isCovered, monthsDue } from '../../src/billing/months.js';
import { addDays, addMonths } from '../../src/dates.js';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 7 });

const amounts = fc.array(fc.integer({ min: 1, max: 5000 }), {
  minLength: 1,
  maxLength: 8,
});

describe('a bill', () => {
  it('rounds tax once, with halves going up', () => {
    const lines = [lineOf('custom', 'A', 100), lineOf('custom', 'B', 100)];

    expect(addUp(lines, 7.25)).toEqual({
      subtotalCents: 200,
      taxCents: 15,
      totalCents: 215,
    });
  });

  it('keeps a fixed price that the terms no longer give', () => {
    const terms = {
      name: 'Weekly',
      priceCents: 1500,
      extraBinCents: 500,
      binsIncluded: 1,
    };

    expect(linesTotalling(1800, terms, [{ count: 2 }])).toMatchObject([
      { cents: 1800 },
    ]);
  });
});

describe('the ledger', () => {
  it('collects and gives back exactly the tax, however the money is split', () => {
    holds(amounts, fc.nat(30), (parts, percent) => {
      const movements = (kind) => parts.map((cents) => ({ kind, cents }));
      const taxOf = (entries) =>
        entries.reduce((sum, each) => sum + each.taxCents, 0);

      const amountCents = sumCents(movements());
      const taxCents = Math.floor((amountCents * percent) / 100);
      const invoice = { amountCents, taxCents, paidCents: 0, refundedCents: 0 };

      const { entries } = applyMovements(invoice, [
        ...movements('payment'),
        ...movements('refund'),
      ]);

      expect(taxOf(entries.slice(0, parts.length))).toBe(taxCents);
      expect(taxOf(entries)).toBe(0);
    });
  });

  it('spends no credit while gift money is left, and never more than is due', () => {
    holds(amounts, fc.nat(20_000), ([credit, ...gifts], dueCents) => {
      const pots = gifts.map((cents) => ({ source: 'gift', cents }));
      const spent = spendBalances(
        [{ source: 'credit', cents: credit }, ...pots],
        dueCents,
      );

      expect(sumCents(spent)).toBe(Math.min(dueCents, credit + sumCents(pots)));
      expect(sumCents(spent.filter(({ source }) => source === 'gift'))).toBe(
        Math.min(dueCents, sumCents(pots)),
      );
    });
  });
});

describe('billing months', () => {
  it('are counted from the anchor, with no gap or overlap, however late', () => {
    holds(fc.nat(800), fc.nat(500), (offset, daysLate) => {
      const anchorDate = addDays('2027-01-01', offset);
      const today = addDays(anchorDate, daysLate);
      const { months, nextDate } = monthsDue(
        { anchorDate, nextDate: anchorDate },
        today,
      );

      months.forEach(({ fromDate, toDate }, index) => {
        expect(fromDate).toBe(addMonths(anchorDate, index));
        expect(addDays(toDate, 1)).toBe(
          months[index + 1]?.fromDate ?? nextDate,
        );
      });
      expect(months.at(-1).fromDate <= today && today < nextDate).toBe(true);
    });
  });

  it('are covered by closures that meet, but not across an open day', () => {
    const february = { fromDate: '2027-02-01', toDate: '2027-02-28' };
    const closures = (fromDate) => [
      { fromDate, toDate: '2027-02-28' },
      { fromDate: '2027-01-20', toDate: '2027-02-10' },
    ];

    expect(isCovered(february, closures('2027-02-11'))).toBe(true);
    expect(isCovered(february, closures('2027-02-12'))).toBe(false);
  });
});

describe('a retry', () => {
  it('keeps its time of day when the clocks change', () => {
    const declinedAt = new Date('2027-03-13T23:30:00-05:00');

    expect(nextRetry(declinedAt, declinedAt, 'America/New_York')).toEqual(
      new Date('2027-03-14T23:30:00-04:00'),
    );
  });
});
