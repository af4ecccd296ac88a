import { i18n } from '../../localization';

const PASSING_STATUSES = [401, 408, 429];

/** A failed request. Its `message` is ready to show. */
export class ApiError extends Error {
  /** `status` is 0 when no answer came. `details` is the rest of the body. */
  constructor(status, { code, message, fields, ...details }) {
    super(message);
    Object.assign(this, { name: 'ApiError', status, code, fields, details });
  }

  get isOffline() {
    return this.status === 0;
  }

  /** The server said no, and would say so again. */
  get isRefusal() {
    const { status } = this;

    return status >= 400 && status < 500 && !PASSING_STATUSES.includes(status);
  }
}

export const offlineError = () =>
  new ApiError(0, {
    code: 'offline',
    message: i18n.t('This needs a connection. Check yours and try again.'),
  });

export const signedOutError = () =>
  new ApiError(401, {
    code: 'unauthorized',
    message: i18n.t('Sign in again to continue.'),
  });

/** A proxy in front of the server may answer with a page of its own. */
export function answeredError(status, body) {
  if (body?.code) return new ApiError(status, body);

  return new ApiError(status, {
    code: 'unavailable',
    message: i18n.t('Something went wrong on our side. Try again later.'),
  });
}
