import { createServer } from 'node:http';

import { BillingStandIn } from '@curbloop/dev/stand-ins/billing';
import { startMailCatcher } from '@curbloop/dev/stand-ins/mail-catcher';
import { NotifierStandIn } from '@curbloop/dev/stand-ins/notifier';
import { openStore } from '@curbloop/dev/stand-ins/store';
import express from 'express';

import { listenLocally } from './processes.js';

/** The stand-ins across a network, where they outlive any server process. */
export async function startVendors(database) {
  const app = express();
  const httpServer = createServer(app);
  const url = `http://127.0.0.1:${await listenLocally(httpServer)}`;

  const interruptions = new Map();
  const standIns = {
    billing: new BillingStandIn(await openStore(database), { appUrl: url }),
    notifier: new NotifierStandIn(),
    mail: await startMailCatcher(),
  };

  app.use('/billing-adapter', standIns.billing.routes);

  app.post('/:vendor/:method', express.json(), async (req, res) => {
    const { vendor, method } = req.params;
    const result = await standIns[vendor][method](...req.body.values);
    const interrupt = interruptions.get(method);

    interruptions.delete(method);

    await interrupt?.(req.body.caller);

    res.json({ result });
  });

  app.use((_error, _req, res, _next) => res.sendStatus(503));

  return {
    ...standIns,
    url,

    /** Strikes once the next such call has had its effect, before it answers. */
    during: (method, strike) =>
      new Promise((resolve) => {
        interruptions.set(method, async (caller) =>
          resolve(await strike(caller)),
        );
      }),

    async close() {
      httpServer.close().closeAllConnections();

      await standIns.mail.close();
    },
  };
}
