import { useNavigation } from '@react-navigation/native';

import { SyncBanner } from '../components/outbox';
import { useTabBarHeight } from '../hooks/navigation';
import { useSyncState } from '../hooks/outbox';
import { useLayout } from '../hooks/ui';
import { extensions, isInSidebar } from './registry';
import { Scene } from './Scene';

const [Bell] = extensions('Bell');

/** Gives a signed-in screen its Back button, bell and sync banner. */
export function SignedInFrame({ screen, children }) {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const tabBar = useTabBarHeight();
  const sync = useSyncState();

  const isTopLevel = screen.tab || (isWide && isInSidebar(screen));
  const hasBanner = sync.needsNotice && screen.name !== 'Outbox';
  const review = () => navigation.navigate('Outbox');

  const frame = {
    onBack: isTopLevel ? undefined : () => navigation.goBack(),
    bottomInset: screen.tab ? tabBar.covered : 0,
    bell: Bell && <Bell />,
    banner: hasBanner ? <SyncBanner {...sync} onReview={review} /> : undefined,
  };

  return <Scene frame={frame}>{children}</Scene>;
}
