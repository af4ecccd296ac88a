import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

const { ADAPTER_HARNESS } = process.env;

const address = ADAPTER_HARNESS
  ? pathToFileURL(resolve(ADAPTER_HARNESS))
  : new URL('stand-ins.js', import.meta.url);

/** An operator's adapters, or else the stand-ins. See docs/adapters.md. */
export const { openBilling, openNotifier } = await import(address.href);
