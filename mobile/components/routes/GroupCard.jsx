import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, useLayout } from '../../hooks/ui';
import { ActionMenu, Card, Icon, IconDisc, Row, Text, Touchable } from '../ui';

/** A truck's stops, or the unassigned ones, under a heading that folds them. */
export function GroupCard({
  title,
  aside,
  hint,
  disc,
  status,
  actions,
  isOpen,
  onToggle,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useLayout();

  const load = (
    <Text variant="caption" tone="muted">
      {hint}
    </Text>
  );

  // A narrow phone has no room for it beside the disc and the menu.
  const isLoadBelow = isNarrow && Boolean(status);

  return (
    <Card
      role="group"
      aria-label={title}
      padded={false}
      gap="none"
      selected={isOpen}
    >
      <Row gap="none" align="start">
        <Touchable
          aria-expanded={isOpen}
          onPress={onToggle}
          style={[styles.heading, !actions.some(Boolean) && styles.alone]}
        >
          <IconDisc {...disc} />

          <View style={styles.words}>
            <Row gap="sm" align="start">
              <View style={styles.names}>
                <Text variant="heading" numberOfLines={2} style={styles.name}>
                  {title}
                </Text>
                {!!aside && (
                  <Text tone="muted" numberOfLines={1} style={styles.name}>
                    {aside}
                  </Text>
                )}
              </View>

              <Icon
                name={isOpen ? 'chevron-up' : 'chevron-down'}
                tone="muted"
              />
            </Row>

            {!isLoadBelow && load}
          </View>
        </Touchable>

        <ActionMenu
          label={t('Actions for {{name}}', { name: title })}
          title={title}
          actions={actions}
          style={styles.menu}
        />
      </Row>

      {!!status && (
        <View style={[styles.status, isNarrow && styles.flush]}>
          {isLoadBelow && load}
          {status}
        </View>
      )}
      {isOpen && !!children && <View style={styles.stops}>{children}</View>}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  heading: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    borderRadius: radius.md,
    outlineOffset: -4,
  },
  alone: { paddingRight: space.lg },
  words: { flex: 1 },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  name: { maxWidth: '100%' },
  menu: { marginTop: 2, marginRight: space.xs },
  status: {
    gap: space.sm,
    marginTop: -space.xs,
    paddingLeft: 68,
    paddingRight: space.lg,
    paddingBottom: space.md,
  },
  flush: { paddingLeft: space.lg },
  stops: { padding: space.xs, borderTopWidth: 1, borderColor: colors.border },
}));
