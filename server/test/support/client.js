const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const byMethod = (send) =>
  Object.fromEntries(
    METHODS.map((method) => [
      method,
      (...request) => send(method.toUpperCase(), ...request),
    ]),
  );

/**
 * Calls the API as one person, or as nobody. `C` at the start of a path stands
 * for their company, and the data of a GET is its query.
 *
 *   await owner.post('C/plans', plan)       the body, or throws on a refusal
 *   await owner.try.post('C/plans', plan)   { status, body, headers }
 */
export function createClient(baseUrl, signIn = {}) {
  async function attempt(method, path, data, headers) {
    const url = new URL(
      path.replace(/^C(?=\/|$)/, `/companies/${signIn.companyId}`),
      baseUrl,
    );
    const hasBody = method !== 'GET' && data !== undefined;
    const isJson = hasBody && !(data instanceof FormData);

    if (method === 'GET' && data) url.search = new URLSearchParams(data);

    const response = await fetch(url, {
      method,
      redirect: 'manual',
      headers: {
        ...(signIn.accessToken && {
          Authorization: `Bearer ${signIn.accessToken}`,
        }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      ...(hasBody && { body: isJson ? JSON.stringify(data) : data }),
    });

    const body = response.headers.get('Content-Type')?.includes('json')
      ? await response.json()
      : await response.text();

    return { status: response.status, body, headers: response.headers };
  }

  async function succeed(method, path, ...rest) {
    const { status, body } = await attempt(method, path, ...rest);

    if (status >= 300) {
      throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
    }

    return body;
  }

  return { ...signIn, ...byMethod(succeed), try: byMethod(attempt) };
}

/** A multipart form with a `file`, and any other fields. */
export function fileForm(contents, name, fields = {}) {
  const form = new FormData();

  for (const [field, value] of Object.entries(fields)) form.set(field, value);

  form.set('file', new Blob([contents]), name);

  return form;
}
