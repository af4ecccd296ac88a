import { api, company, request } from './client';

/** The sign-up form's routes. `isKnown()` says whether to send the sign-in. */
export function signUpApi(slug, isKnown) {
  const at = (path) => `/public/${encodeURIComponent(slug)}${path}`;
  const who = () => ({ anonymous: !isKnown() });

  const get = (path, query) => api.get(at(path), query, who());
  const post = (path, body, key) => api.post(at(path), body, { ...who(), key });

  // Repeating one of these does no harm, so they go without an Idempotency-Key.
  const ask = (path, data, method = 'POST') =>
    request({ method, url: at(path), data, ...who() });

  return {
    page: () => get('/enrollment'),
    addresses: (query) => get('/addresses', query),
    card: (id) => get(`/card-setups/${encodeURIComponent(id)}`),

    countVisit: (id, progress) => ask(`/signups/${id}`, progress, 'PUT'),
    checkAddress: (typed) => ask('/address-checks', typed),
    checkCode: (code) => ask('/code-checks', { code }),
    checkDetails: (order) => ask('/detail-checks', order),
    quote: (choices) => ask('/quotes', choices),

    signIn: (proof) => post('/sign-ins', proof),
    startCardSetup: (setup) => post('/card-setups', setup),
    enroll: (order, key) => post('/enrollments', order, key),

    checkPhoneOrder: (order) =>
      api.post(company('/phone-orders/detail-checks'), order),
    orderByPhone: (order, key) =>
      api.post(company('/phone-orders'), order, { key }),
    savedForm: () => api.get(company('/enrollment/saved-form')),
  };
}
