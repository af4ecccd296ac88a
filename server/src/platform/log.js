import pino from 'pino';

// Database and mail errors carry the query's values and the recipient's
// address in other properties, so only these are kept.
const describeError = (error) => ({
  type: error.name,
  code: error.code ?? error.parent?.code,
  message: withoutEmails(error.message),
  stack: withoutEmails(error.stack),
});

const withoutEmails = (text = '') =>
  text.replace(/[\w.+-]{1,64}@[\w-]+\.[\w.-]+/g, '[email]');

export const createLog = (level) =>
  pino({ level, serializers: { error: describeError } });
