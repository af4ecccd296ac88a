import { Share } from 'react-native';

export const canShare = () => true;

/** Android shares only a message, so the link goes inside it. */
export async function shareLink({ message, url }) {
  await Share.share({ message: [message, url].filter(Boolean).join(' ') });
}
