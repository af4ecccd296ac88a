import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { makeStyles, useTheme } from '../../hooks/ui';

/** Dark on white in both themes, which is what scanners expect. */
export function QrCode({ value, size = 160, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={label ?? t('QR code')}
      style={styles.paper}
    >
      <QRCode
        value={value}
        size={size}
        color={colors.ink}
        backgroundColor={colors.paper}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  paper: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
