import { newId } from '../../utils/newId';
import { exchange } from './http';

const TRANSFER_TIMEOUT_MS = 10 * 60_000;

let credentials = null;
let unansweredWrite = null;

export function setCredentials(next) {
  credentials?.revoke();
  credentials = next;
  unansweredWrite = null;
}

export const accessToken = (expired) => credentials.token(expired);

/** `company('/plans')` is `/companies/<the signed-in company>/plans`. */
export const company = (path = '') =>
  `/companies/${credentials.companyId}${path}`;

/** Sends as whoever is signed in, renewing their token once if it is refused. */
export async function request(config) {
  const sender = credentials;

  if (!sender || config.anonymous) return exchange(config);

  const token = await sender.token();

  try {
    return await exchange({ ...config, token });
  } catch (error) {
    if (error.status !== 401) throw error;

    return exchange({ ...config, token: await sender.token(token) });
  }
}

const keyed = ({ key, ...config }) =>
  request({ ...config, headers: { 'Idempotency-Key': key } });

/**
 * A write repeated before its answer came keeps its key, so neither a double
 * tap nor a second try after a lost answer has a second effect.
 */
async function write(config) {
  if (config.key) return keyed(config);

  const content = JSON.stringify([config.method, config.url, config.data]);

  if (unansweredWrite?.content !== content) {
    unansweredWrite = { content, key: newId() };
  }

  try {
    const answer = await keyed({ ...config, key: unansweredWrite.key });

    unansweredWrite = null;

    return answer;
  } catch (error) {
    if (error.isRefusal) unansweredWrite = null;

    throw error;
  }
}

/** Options: `key` (an Idempotency-Key), `anonymous`, and axios's own. */
const writer = (method) => (url, data, options) =>
  write({ method, url, data, ...options });

/** `file` is a Blob in a browser, and `{ uri, name, type }` on a phone. */
function upload(url, file, { fields = {}, onProgress, ...options } = {}) {
  const data = new FormData();

  // Fields go first, so that the server has them while it streams the file.
  for (const [name, value] of Object.entries(fields)) {
    if (value != null) data.append(name, String(value));
  }

  data.append('file', file);

  return request({
    method: 'POST',
    url,
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    ...options,
  });
}

export const api = {
  get: (url, params, options) => request({ url, params, ...options }),
  post: writer('POST'),
  put: writer('PUT'),
  patch: writer('PATCH'),
  delete: writer('DELETE'),
  upload,

  /** A file that needs a sign-in, as an ArrayBuffer. */
  download: (url, params) =>
    request({
      url,
      params,
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    }),
};
