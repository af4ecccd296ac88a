import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../styles';
import { useLayout } from '../ui';

const PILL = 64;
const RAISED = 26;

/** The floating tab bar's measures. `covered` is all that it hides. */
export function useTabBarHeight() {
  const { isWide } = useLayout();
  const gap = Math.max(useSafeAreaInsets().bottom, space.md);

  return {
    pill: PILL,
    raised: RAISED,
    gap,
    covered: isWide ? 0 : gap + PILL + RAISED,
  };
}
