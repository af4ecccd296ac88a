import { parse } from 'pg-connection-string';
import { z } from 'zod';

const required = (hint) => z.string(`is missing. ${hint}`);

const SECRET_HINT = 'Make one with: openssl rand -base64 48';

const isStrong = (secret) => secret.length >= 32 && new Set(secret).size >= 12;

function isReadable(databaseUrl) {
  try {
    return Boolean(parse(databaseUrl));
  } catch (error) {
    return error.code !== 'ERR_INVALID_URL';
  }
}

const fingerprints = z
  .string()
  .transform((list) =>
    list
      .trim()
      .toUpperCase()
      .split(/[\s,]+/),
  )
  .refine(
    (list) => list.every((each) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(each)),
    'must be SHA-256 fingerprints such as 14:6D:E9:…, with commas between',
  );

export const environment = z.object({
  DATABASE_URL: required("Give PostgreSQL's address.")
    .regex(
      /^postgres(ql)?:\/\//,
      'must be an address such as postgres://user:password@host/curbloop',
    )
    .refine(isReadable, 'must be percent-encoded in its user and password'),
  SECRET: required(SECRET_HINT).refine(isStrong, `is weak. ${SECRET_HINT}`),
  APP_URL: z.url({
    protocol: /^https?$/,
    error: 'must be the public address, such as https://app.example.com',
  }),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an address such as smtps://user:password@mail.example.com',
  }),
  MAIL_FROM: z.email('must be the address that mail is sent from'),
  FILES_DIR: required('Name the folder that holds photos.'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().optional(),
  TRUSTED_PROXIES: z.coerce
    .number('must be how many proxies stand in front, such as 1')
    .int()
    .min(0)
    .default(0),
  BILLING_ADAPTER: z.string().optional(),
  NOTIFIER_ADAPTER: z.string().optional(),
  SUPPORT_EMAIL: z.email().optional(),
  SUPPORT_NOTE: z.string().optional(),
  CURBLOOP_APP_ID: z.string().default('com.curbloop.app'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[\dA-Z]{10}$/, 'must be ten capitals and digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: fingerprints.optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'silent']).default('info'),
});

/** Checks the environment. The error's message lists every fault in it. */
export function readEnvironment(variables) {
  const given = Object.entries(variables).filter(([, value]) => value !== '');

  // An operator needs zod's own detail, not the short words that forms show.
  const { data, error } = environment.safeParse(Object.fromEntries(given), {
    error: z.locales.en().localeError,
  });

  if (!error) return data;

  const faults = error.issues.map(
    ({ path, message }) => `  ${path} ${message}`,
  );

  throw new Error(['Check these settings:', ...faults].join('\n'));
}
