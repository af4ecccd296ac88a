import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A UUID. Browsers offer `randomUUID` only over HTTPS, so it is not used. */
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
