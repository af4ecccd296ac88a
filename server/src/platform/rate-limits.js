import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import { Refusal } from './errors.js';
import { t } from './language.js';
import { digest } from './secrets.js';

function tooManyTries({ msBeforeNext }) {
  const retryAfterS = Math.max(1, Math.ceil(msBeforeNext / 1000));

  const message = t('Too many tries. Try again in {{count}} minutes.', {
    count: Math.ceil(retryAfterS / 60),
    defaultValue_one: 'Too many tries. Try again in a minute.',
  });

  return new Refusal(429, 'rate_limited', message, { retryAfterS });
}

/** Every process shares a rule's count, unless the rule is `perProcess`. */
export function createRateLimits(database) {
  const limiters = new Map();

  function build({ name, points, seconds, perProcess }) {
    const options = { keyPrefix: name, points, duration: seconds };

    if (perProcess) return new RateLimiterMemory(options);

    return new RateLimiterPostgres({
      ...options,
      storeClient: database.sidePool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
    });
  }

  return {
    async count(rule, key) {
      if (!limiters.has(rule.name)) limiters.set(rule.name, build(rule));

      const limiter = limiters.get(rule.name);
      const hashed = digest(String(key));

      try {
        await limiter.consume(hashed);
      } catch (outcome) {
        throw outcome instanceof RateLimiterRes
          ? tooManyTries(outcome)
          : outcome;
      }

      return () => limiter.reward(hashed);
    },
  };
}
