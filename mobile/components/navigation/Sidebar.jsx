import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '../../hooks/ui';
import {
  Avatar,
  Badge,
  Icon,
  IconButton,
  Logo,
  Row,
  Stack,
  Text,
  Touchable,
} from '../ui';
import { useItemLabel } from './useItemLabel';

export function SidebarItem({
  label,
  icon,
  activeIcon,
  badge,
  active,
  onPress,
}) {
  const styles = useStyles();
  const tone = active ? 'brand' : 'muted';

  return (
    <Touchable
      {...useItemLabel({ label, badge, active })}
      feedback={active ? 'dim' : 'fill'}
      onPress={onPress}
      style={[styles.item, active && styles.activeItem]}
    >
      <Icon name={active ? activeIcon : icon} size={22} tone={tone} />
      <Text variant="label" tone={tone} numberOfLines={1} flex>
        {label}
      </Text>
      <Badge count={badge} />
    </Touchable>
  );
}

export function Sidebar({ name, companyName, onSignOut, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View
      role="navigation"
      aria-label={t('Main')}
      style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Row style={styles.logo}>
        <Logo size={40} withName />
      </Row>

      <ScrollView contentContainerStyle={styles.items}>{children}</ScrollView>

      <Row gap="sm" style={styles.account}>
        <Avatar name={name} size={36} />

        <Stack gap="none" flex>
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {companyName}
          </Text>
        </Stack>

        <IconButton
          icon="logout"
          tone="muted"
          label={t('Sign out')}
          onPress={onSignOut}
        />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  sidebar: {
    width: 236,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  logo: { padding: space.xl, paddingBottom: space.md },
  items: { paddingHorizontal: space.md, paddingVertical: space.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
  },
  activeItem: { backgroundColor: colors.brandTint },
  account: {
    padding: space.sm,
    paddingLeft: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
