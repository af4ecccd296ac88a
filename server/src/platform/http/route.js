export const PUBLIC = ['public'];

/**
 * Declares a route, such as `route('POST /companies/:companyId/plans', {…})`.
 * Validation, the OpenAPI document and the access test all come from this.
 *
 * - `summary`: one line for the API's docs.
 * - `roles`: who may call it, or `PUBLIC`.
 * - `signInIfAble`: a public route that also uses a token where one is sent.
 * - `params`, `query`, `body`: zod schemas. A parameter named `id` or `…Id`
 *   must be a UUID, `companyId` must be the caller's, and `slug` loads a company.
 * - `upload`: `{maxBytes}`, to take a multipart `file`.
 * - `limit`: a rate limit rule, counted by login or else by address.
 * - `status`: of a successful answer, where that is not 200.
 * - `transaction`: false for a write that calls out or opens its own.
 * - `remembered`: false for a write whose answer must never be given again.
 * - `knowsRepeats(input)`: true where the handler itself answers a repeat, as by
 *   a record's own id, so that no `Idempotency-Key` has to be kept.
 * - `handle(ctx, {params, query, body, file, req})`: gives the answer.
 * - `deliver(ctx, answer, {req, res})`: a last look, after the commit.
 */
export function route(address, declaration) {
  const [method, path] = address.split(' ');

  if (!declaration.roles?.length || !declaration.summary) {
    throw new Error(`${address} must declare its roles and a summary`);
  }

  return {
    address,
    method,
    path,
    status: 200,
    transaction: method !== 'GET',
    remembered: true,
    isPublic: declaration.roles === PUBLIC,
    ...declaration,
  };
}

export class Download {
  constructor(filename, body) {
    this.filename = filename;
    this.body = body;
  }
}

/** An answer that is a file. The body is text, a Buffer or a stream. */
export const download = (filename, body) => new Download(filename, body);
