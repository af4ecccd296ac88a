import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { makeStyles, useTheme } from '../../hooks/ui';
import { Icon } from '../ui';

function Control({ icon, label, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed, hovered }) => [
        styles.control,
        (pressed || hovered) && styles.pressed,
      ]}
    >
      <Icon name={icon} size={22} color={colors.text} />
    </Pressable>
  );
}

export function MapControls({ onZoom, onFit }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.column}>
      <Control icon="plus" label={t('Zoom in')} onPress={() => onZoom(1)} />
      <Control icon="minus" label={t('Zoom out')} onPress={() => onZoom(-1)} />
      {onFit && (
        <Control
          icon="fit-to-screen-outline"
          label={t('Show everything')}
          onPress={onFit}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  column: {
    ...shadow.card,
    position: 'absolute',
    top: space.md,
    right: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  control: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colors.brandTint },
}));
