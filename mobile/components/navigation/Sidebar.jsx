import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '../../hooks/ui';
import {
  Avatar,
  Badge,
  Divider,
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
  compact,
  onPress,
}) {
  const styles = useStyles();
  const tone = active ? 'brand' : 'muted';

  return (
    <Touchable
      {...useItemLabel({ label, badge, active })}
      feedback={active ? 'dim' : 'fill'}
      onPress={onPress}
      style={[
        styles.item,
        compact && styles.compactItem,
        active && styles.activeItem,
      ]}
    >
      <Icon name={active ? activeIcon : icon} size={22} tone={tone} />
      <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Badge count={badge} />
    </Touchable>
  );
}

/** Its `groups` of items scroll in a low window. Those `pinned` stay in view. */
export function Sidebar({ name, companyName, groups, pinned, onSignOut }) {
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
        <Logo size={36} withName />
      </Row>

      <ScrollView contentContainerStyle={styles.items}>
        {groups.map((items, index) => (
          <Fragment key={items[0].key}>
            {index > 0 && <Divider inset={12} />}
            <View>{items}</View>
          </Fragment>
        ))}
      </ScrollView>

      <View style={styles.pinned}>{pinned}</View>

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
  logo: { padding: space.xl, paddingTop: space.lg, paddingBottom: space.sm },
  items: { paddingHorizontal: space.md, paddingVertical: 2, gap: space.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
  },
  compactItem: { flexGrow: 1, flexShrink: 1, paddingRight: space.xs },
  activeItem: { backgroundColor: colors.brandTint },
  label: { flexGrow: 1, flexShrink: 1 },
  pinned: {
    flexDirection: 'row',
    paddingTop: space.xs,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  account: {
    paddingVertical: space.xs,
    paddingRight: space.sm,
    paddingLeft: space.lg,
  },
}));
