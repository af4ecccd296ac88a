import { createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';

import { EncryptJWT, errors, jwtDecrypt, jwtVerify, SignJWT } from 'jose';

export const randomToken = () => randomBytes(24).toString('base64url');

/** What is stored in place of a random token. */
export const digest = (text) =>
  createHash('sha256').update(text).digest('base64url');

/** Each purpose has a key of its own, so no token can pass for another kind. */
export function createSigner(secret) {
  const keys = new Map();

  function keyFor(purpose) {
    if (!keys.has(purpose)) {
      const key = hkdfSync('sha256', secret, '', purpose, 32);

      keys.set(purpose, new Uint8Array(key));
    }

    return keys.get(purpose);
  }

  return {
    mac: (purpose, text) =>
      createHmac('sha256', keyFor(purpose)).update(text).digest('base64url'),

    /** A readable token that lasts for a time such as `15m`. */
    sign: (purpose, claims, lifetime) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuedAt()
        .setExpirationTime(lifetime)
        .sign(keyFor(purpose)),

    /** The claims, or null where the token is forged or has expired. */
    async verify(purpose, token) {
      try {
        const options = { algorithms: ['HS256'] };

        return (await jwtVerify(token, keyFor(purpose), options)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;

        throw error;
      }
    },

    /** Encrypts a value that holds a secret and must wait in the database. */
    seal: (value) =>
      new EncryptJWT({ value })
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(keyFor('seal')),

    unseal: async (sealed) =>
      (await jwtDecrypt(sealed, keyFor('seal'))).payload.value,
  };
}
