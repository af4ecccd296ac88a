import { LinearGradient } from 'expo-linear-gradient';

import { useTheme } from '../../../hooks/ui';
import { OnHeaderContext } from '../contexts';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Gradient({ colors, style, children }) {
  const theme = useTheme();
  const stops = colors ?? theme.colors.header;

  return (
    <LinearGradient
      colors={stops}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={style}
    >
      <OnHeaderContext value>{children}</OnHeaderContext>
    </LinearGradient>
  );
}
