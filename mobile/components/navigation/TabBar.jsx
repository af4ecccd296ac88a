import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTabBarHeight } from '../../hooks/navigation';
import { makeStyles, useLayout, useTheme } from '../../hooks/ui';
import { Badge, Icon, Text, Touchable } from '../ui';
import { useItemLabel } from './useItemLabel';

const CENTRE = 68;

export function Tab({ label, icon, activeIcon, badge, active, onPress }) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const tone = active ? 'brand' : 'muted';

  return (
    <Touchable
      {...useItemLabel({ label, badge, active })}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={active ? activeIcon : icon} size={24} tone={tone} />
        <View style={styles.badge}>
          <Badge count={badge} />
        </View>
      </View>

      <Text
        variant="tag"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={[styles.label, isNarrow && styles.narrowLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function CentreButton({
  label,
  icon,
  activeIcon = icon,
  active,
  disabled,
  onPress,
}) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      {...useItemLabel({ label, active })}
      feedback="shrink"
      disabled={disabled}
      onPress={onPress}
      style={[styles.centre, active && styles.activeCentre]}
    >
      <Icon name={activeIcon} size={30} color={colors.onBrand} />
    </Touchable>
  );
}

export function TabBar({ left, centre, right }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark, space } = useTheme();
  const { isNarrow } = useLayout();
  const { pill, raised, gap } = useTabBarHeight();

  const side = isNarrow ? space.xs : space.lg;

  return (
    <View
      role="navigation"
      aria-label={t('Main')}
      style={[
        styles.bar,
        { height: pill + raised, bottom: gap, left: side, right: side },
      ]}
    >
      <View style={[styles.pill, { height: pill }]}>
        <BlurView tint={isDark ? 'dark' : 'light'} style={styles.blur}>
          <View style={styles.frost} />
        </BlurView>
      </View>

      <View style={[styles.side, { height: pill }]}>{left}</View>
      {centre}
      <View style={[styles.side, { height: pill }]}>{right}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadow, space }) => ({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: space.xs,
    pointerEvents: 'box-none',
  },
  pill: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderRadius: 28,
    ...shadow.raised,
  },
  blur: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: 28,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  frost: { flex: 1, backgroundColor: colors.card, opacity: 0.95 },
  side: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 24,
  },
  label: { fontSize: 11, letterSpacing: -0.2 },
  narrowLabel: { fontSize: 10 },
  badge: { position: 'absolute', top: -6, left: 14 },
  centre: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    width: CENTRE,
    height: CENTRE,
    borderRadius: CENTRE / 2,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.brand,
    ...shadow.raised,
  },
  activeCentre: {
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
}));
