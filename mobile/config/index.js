import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { apiUrl, mapsKeys } = Constants.expoConfig.extra;

/** The server's address. A browser finds it on the page's own origin. */
export const API_URL = Platform.OS === 'web' ? '' : apiUrl?.replace(/\/$/, '');

/** This platform's Google Maps key, if the build was given one. */
export const MAPS_KEY = mapsKeys[Platform.OS];
