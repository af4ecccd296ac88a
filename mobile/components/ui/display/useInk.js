import { use } from 'react';

import { useTheme } from '../../../hooks/ui';
import { OnHeaderContext } from '../contexts';

/** The colour of text or an icon in a tone, on the ground that it is on. */
export function useInk(tone) {
  const { colors, tones } = useTheme();

  if (use(OnHeaderContext)) {
    return tone === 'muted' ? colors.onHeaderMuted : colors.onHeader;
  }

  return tones[tone]?.color ?? colors.text;
}
