import { lineOf } from '@curbloop/domain/billing/bills';
import { describe, expect, it } from 'vitest';

import { issueInvoices } from '../../src/modules/billing/invoicing/issue.js';
import { createCustomers } from '../../src/modules/customers/index.js';
import { foldCustomerCounts } from '../../src/modules/customers/kept-counts.js';
import { parseAddress } from '../../src/modules/places/index.js';
import { Referral } from '../../src/modules/referrals/models.js';
import { addCustomer, openCompany } from '../support/company.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

describe('kept counts', () => {
  it('stay exact through changes and sweeps that run at once', async () => {
    const company = await openCompany(server);
    const { owner, zone } = company;
    const ctx = await server.contextOf(owner);
    const add = (fields) => addCustomer(company, { tags: ['HOA'], ...fields });
    const tag = ({ id }, change) =>
      owner.post('C/customer-tags', { customerIds: [id], ...change });

    const [ann, bob, erased] = await Promise.all([
      add(),
      add({ planId: null }),
      add({ planId: null, tags: ['Gone'] }),
    ]);

    await Promise.all([
      foldCustomerCounts(ctx),
      tag(ann, { add: ['VIP'], remove: ['HOA'] }),
      tag(bob, { add: ['VIP'] }),
      foldCustomerCounts(ctx),
      owner.delete(`C/customers/${erased.id}`),
      add({ tags: ['VIP'] }),
    ]);

    const countsFor = async (query) =>
      (await owner.get('C/customers', query)).statusCounts;

    async function expectExact() {
      expect((await owner.get('C/customer-tags')).items).toEqual([
        { name: 'VIP', count: 3 },
        { name: 'HOA', count: 1 },
      ]);
      expect(await countsFor({})).toEqual({ active: 2, lead: 1 });
      expect(await countsFor({ tag: 'HOA', zoneId: zone.id })).toEqual({
        lead: 1,
      });
      expect(await countsFor({ zoneId: ann.id })).toEqual({});
    }

    await expectExact();
    await foldCustomerCounts(ctx);
    await expectExact();
  });
});

describe("a plan's counts", () => {
  it('are those of the customers listed', async () => {
    const company = await openCompany(server);
    const { owner, plan } = company;
    const add = (fields) => addCustomer(company, fields);
    const [paused, gone] = [await add(), await add()];
    const countsFor = async (query) =>
      (await owner.get('C/customers', query)).statusCounts;

    await add({ planId: null });
    await owner.post(`C/customers/${paused.id}/pause`);
    await owner.post(`C/customers/${gone.id}/cancel`);

    expect(await countsFor({ planId: plan.id })).toEqual({ paused: 1 });

    await add();

    expect(await countsFor({ planId: plan.id })).toEqual({
      active: 1,
      paused: 1,
    });
    expect(await countsFor({ segment: 'recurring' })).toEqual({ active: 1 });
  });
});

describe('a search', () => {
  const HOMES = 1100;
  const WALKER_EVERY = 20;

  async function firstPages(owner, path, query, pagesLeft) {
    const { items, nextCursor: cursor } = await owner.get(path, query);
    const rest =
      cursor && pagesLeft > 1
        ? await firstPages(owner, path, { ...query, cursor }, pagesLeft - 1)
        : [];

    return [...items, ...rest];
  }

  /** All but the Walkers are Smiths. A few of each have invoices and friends. */
  async function fill(ctx) {
    const customers = await createCustomers(
      ctx,
      Array.from({ length: HOMES }, (_, index) => ({
        name: `N${index} ${index % WALKER_EVERY ? 'Smith' : 'Walker'}`,
        place: parseAddress(`${index + 1} Maple Ave, 30301`),
      })),
    );
    const some = Array.from(
      { length: 60 },
      (_, index) => customers[10 * (index ** 2 % 37)],
    );

    await issueInvoices(
      ctx,
      some.map(({ id }) => ({
        customerId: id,
        kind: 'one_off',
        lines: [lineOf('custom', 'Bin cleaning', 2000)],
      })),
    );
    await Referral.of(ctx).createMany(
      some.slice(0, 25).map(({ id }, index) => ({
        referrerId: id,
        refereeId: customers.at(-1 - index).id,
        rewardCents: 0,
        refereeRewardCents: 0,
      })),
    );
  }

  it("pages in the whole list's order, whether few match or over a thousand", async () => {
    const { owner } = await openCompany(server);
    const ctx = await server.contextOf(owner);

    await ctx.transaction(() => fill(ctx));

    for (const path of ['C/customers', 'C/invoices', 'C/referrers']) {
      const all = await firstPages(owner, path, { limit: 200 }, 3);

      for (const q of ['Walker', 'Smith']) {
        const found = await firstPages(owner, path, { q, limit: 4 }, 4);

        expect(found).toHaveLength(16);
        expect(found).toEqual(
          all
            .filter(({ name, customerName }) =>
              (name ?? customerName).endsWith(q),
            )
            .slice(0, 16),
        );
      }
    }
  });
});
