import { useNavigation } from '@react-navigation/native';

import { SyncBanner } from '../components/outbox';
import { useMe } from '../hooks/data';
import { useTabBarHeight } from '../hooks/navigation';
import { useSyncState } from '../hooks/outbox';
import { useLayout } from '../hooks/ui';
import { extensions, isInSidebar } from './registry';
import { Scene } from './Scene';

const [Bell] = extensions('Bell');

/** The areas whose changes wait in the outbox, like most of a driver's. */
const OFFLINE_AREAS = ['driver', 'messages'];

/** Gives a signed-in screen its Back button, bell and sync banner. */
export function SignedInFrame({ screen, children }) {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const tabBar = useTabBarHeight();
  const { role } = useMe();
  const sync = useSyncState();

  const isTopLevel = screen.tab || (isWide && isInSidebar(screen));
  const hasBanner = sync.needsNotice && screen.name !== 'Outbox';
  const review = () => navigation.navigate('Outbox');

  const willSync =
    sync.hasWaiting || role === 'driver' || OFFLINE_AREAS.includes(screen.area);

  const frame = {
    onBack: isTopLevel ? undefined : () => navigation.goBack(),
    bottomInset: screen.tab ? tabBar.covered : 0,
    bell: Bell && <Bell />,
    banner: hasBanner ? (
      <SyncBanner {...sync} willSync={willSync} onReview={review} />
    ) : undefined,
  };

  return <Scene frame={frame}>{children}</Scene>;
}
