import { qrOutline } from '@curbloop/domain/qr';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { makeStyles, useTheme } from '../../hooks/ui';

// The outline includes the quiet margin that scanners need.
const MARGIN = 24;

/** Dark on white in both themes, which is what scanners expect. */
export function QrCode({ value, size = 160, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const code = useMemo(() => qrOutline(value), [value]);
  const side = size + 2 * MARGIN;

  return (
    <View
      accessible
      role="img"
      aria-label={label ?? t('QR code')}
      style={styles.paper}
    >
      <Svg width={side} height={side} viewBox={`0 0 ${code.size} ${code.size}`}>
        <Path d={code.path} fill={colors.ink} />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  paper: {
    alignSelf: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
