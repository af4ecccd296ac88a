import {
  PHONE_RETURN_LINK,
  PHONE_RETURN_PATH,
} from '@curbloop/domain/billing/cards';
import { openAuthSessionAsync } from 'expo-web-browser';

export const cardReturnPath = () => PHONE_RETURN_PATH;

/** Shows the processor's page over the app, and resolves once it has closed. */
export const visitCardPage = (url) =>
  openAuthSessionAsync(url, PHONE_RETURN_LINK, {
    // A shared session would have iOS ask for leave to "sign in".
    preferEphemeralSession: true,
  });
