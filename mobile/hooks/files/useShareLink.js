import { canShare, shareLink } from '../../services/device/share';
import { useCopyLink } from './useCopyLink';

/** `{ copy, share }` for a link. With no share sheet, there is no `share`. */
export function useShareLink(url, message) {
  const copyLink = useCopyLink();

  const copy = () => copyLink(url);
  const share = () => shareLink({ message, url }).catch(copy);

  return canShare() ? { copy, share } : { copy };
}
