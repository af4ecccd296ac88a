import { createLog } from '@curbloop/server/platform/log';
import { expect, it } from 'vitest';

it.each([
  ["550 <o'brien@example.com> unknown", '550 <[email]> unknown'],
  ['+14045550142 is a landline', '[phone] is a landline'],
  ['(404) 555-0142 is a landline', '[phone] is a landline'],
  ['GET https://me:key@pay.example/?token=1 failed', 'GET [address] failed'],
  ['invalid input for uuid: "48 Oak Ln"', 'invalid input for uuid: [value]'],
])('logs the error %s as %s', (message, logged) => {
  const lines = [];

  createLog('error', { write: (line) => lines.push(JSON.parse(line)) }).error({
    error: Object.assign(new Error(message), { parameters: [message] }),
  });

  expect(lines[0].error.message).toBe(logged);
  expect(JSON.stringify(lines)).not.toMatch(/brien|0142\b.is|token=|Oak/);
});
