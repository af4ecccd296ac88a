import { matchCatalogs } from './phrases.js';

for (const { path, phrases, stale } of await matchCatalogs()) {
  const missing = phrases.filter(({ spanish }) => !spanish);

  console.log(`${path}: ${missing.length} missing, ${stale.length} stale`);

  for (const { key, file } of missing) {
    console.log(`  missing ${JSON.stringify(key)} (${file})`);
  }

  for (const key of stale) console.log(`  stale   ${JSON.stringify(key)}`);

  if (missing.length > 0 || stale.length > 0) process.exitCode = 1;
}
