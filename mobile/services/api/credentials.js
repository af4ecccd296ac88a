import { refreshToken } from '../device/refreshToken';
import { signedOutError } from './apiError';
import { exchange } from './http';

/**
 * One login's access token, held in memory and renewed on demand.
 * `onRefused` means that the login has ended. `onReplaced` gets the sign-in of
 * someone else, who has since signed in from another tab of this browser.
 */
export function createCredentials(
  { userId, companyId, accessToken },
  { onRefused, onReplaced },
) {
  let token = accessToken;
  let renewal = null;
  let isRevoked = false;

  async function fetchToken() {
    const data = { refreshToken: await refreshToken.read() };

    const signIn = await exchange({
      method: 'POST',
      url: '/auth/refresh',
      data,
    }).catch((error) => {
      if (error.status === 401 && !isRevoked) onRefused();

      throw error;
    });

    if (isRevoked) throw signedOutError();

    if (signIn.userId !== userId) {
      await onReplaced(signIn);

      throw signedOutError();
    }

    await refreshToken.save(signIn.refreshToken);
    token = signIn.accessToken;

    return token;
  }

  return {
    companyId,

    /** A token other than `expired`. Everyone waiting shares one renewal. */
    async token(expired) {
      if (isRevoked) throw signedOutError();
      if (token && token !== expired) return token;

      renewal ??= fetchToken().finally(() => {
        renewal = null;
      });

      return renewal;
    },

    revoke() {
      isRevoked = true;
    },
  };
}
