import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/data';
import { makeStyles } from '../../hooks/ui';
import { Icon, Row, Text, Touchable } from '../ui';
import { useWords } from './useWords';

const EVENT_ICONS = {
  route_published: 'map-marker-path',
  route_changed: 'swap-vertical',
  route_finished: 'flag-checkered',
};

export function DayDivider({ day }) {
  const styles = useStyles();

  return (
    <Text variant="tag" tone="muted" align="center" style={styles.divider}>
      {useWords().dayOf(day)}
    </Text>
  );
}

export function NewDivider() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row gap="sm" style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="tag" tone="error">
        {t('New messages')}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

/** Something that happened, to a route or a group. */
export function EventLine({ message, onPress }) {
  const styles = useStyles();
  const format = useFormat();
  const words = useWords();
  const icon = EVENT_ICONS[message.details.event];
  const Frame = onPress ? Touchable : View;

  return (
    <Frame
      onPress={onPress}
      style={[styles.event, onPress && styles.pressable]}
    >
      {icon && <Icon name={icon} size={18} tone="brand" />}
      <Text variant="caption" tone={onPress ? 'brand' : 'muted'}>
        {`${words.summaryOf(message)} · ${format.time(message.sentAt)}`}
      </Text>
    </Frame>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  divider: { paddingVertical: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.error },
  event: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  pressable: {
    minHeight: size.touch,
    borderRadius: radius.md,
    backgroundColor: colors.brandTint,
  },
}));
