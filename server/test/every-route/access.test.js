import { SIGNED_IN } from '@curbloop/domain/roles';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { routes } from '../../src/routes.js';
import { addCustomer, openCompany } from '../support/company.js';
import { hire, signInAs } from '../support/people.js';
import { NO_RECORD, sampleRequest, startDemo } from './requests.js';

const guarded = routes.filter((route) => !route.isPublic);
const namesARecord = (route) => /:(id|(?!companyId)\w+Id)\b/.test(route.path);

let demo;
let insiders;
let rivals;
let newcomer;

async function addInsider() {
  const [owner] = insiders;

  return signInAs(demo.server, await addCustomer({ owner, plan: {} }));
}

beforeAll(async () => {
  demo = await startDemo();
  insiders = await Promise.all(SIGNED_IN.map(demo.signIn));

  const { server } = demo;
  const rival = await openCompany(server);

  rivals = [
    rival.owner,
    await hire(server, rival.owner, 'driver'),
    await signInAs(server, await addCustomer(rival)),
  ];
  newcomer = await addInsider();
}, 120_000);

afterAll(async () => {
  await demo.server.close();
});

function call(client, route, companyId, idOf = demo.idOf) {
  const { method, path, data } = sampleRequest(route, { companyId, idOf });

  return client.try[method](path, data);
}

describe.each(guarded)('$address', (route) => {
  it('admits only its own roles, in their own company', async () => {
    const { companyId } = insiders[0];
    const rival = rivals.find(({ role }) => route.roles.includes(role));

    expect((await call(demo.server.nobody, route, companyId)).status).toBe(401);

    if (route.path.includes(':companyId')) {
      expect((await call(rival, route, companyId)).status).toBe(404);
    }

    for (const insider of insiders) {
      const isAllowed = route.roles.includes(insider.role);

      // An allowed write names no record, so that the demo stays as it is.
      const idOf =
        isAllowed && route.method !== 'GET' ? () => NO_RECORD : undefined;
      const { status } = await call(insider, route, companyId, idOf);

      if (isAllowed) expect([401, 500], insider.role).not.toContain(status);
      else expect(status, insider.role).toBe(403);
    }

    // One route deletes the customer's own account.
    if ((await insiders.at(-1).try.get('/me')).status === 401) {
      insiders.splice(-1, 1, await addInsider());
    }
  });

  it("gives another company nothing for the first one's ids", async () => {
    const rival = rivals.find(({ role }) => route.roles.includes(role));
    const { status, body } = await call(rival, route, rival.companyId);

    expect(status).toBeLessThan(500);
    expect(JSON.stringify(body)).not.toContain(insiders[0].companyId);

    if (namesARecord(route)) expect([404, 422]).toContain(status);
  });

  if (namesARecord(route) && route.roles.includes('customer')) {
    it("keeps a customer out of another's record", async () => {
      const { status } = await call(newcomer, route, newcomer.companyId);

      expect([404, 422]).toContain(status);
    });
  }
});
