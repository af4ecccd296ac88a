import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

const dialled = (phone) => phone.replace(/[^\d+]/g, '');

export const callPhone = (phone) => openURL(`tel:${dialled(phone)}`);

export const writeEmail = (address) =>
  openURL(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`);

/** Opens a web address. A browser keeps the app open in its own tab. */
export async function openLink(url) {
  if (Platform.OS === 'web') window.open(url, '_blank', 'noopener');
  else await openURL(url);
}

/** Driving directions to an address, or to `{ lat, lng }`. */
export function navigateTo(place) {
  const to = encodeURIComponent(
    typeof place === 'string' ? place : `${place.lat},${place.lng}`,
  );

  return openLink(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${to}&dirflg=d`
      : `https://www.google.com/maps/dir/?api=1&destination=${to}&travelmode=driving`,
  );
}
