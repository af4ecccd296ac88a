import { View } from 'react-native';

import { makeStyles, useLayout } from '../../../hooks/ui';
import { Touchable } from '../controls/Touchable';
import { Row, Stack } from '../layout/Stack';
import { Surface } from '../layout/Surface';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

// Longer figures are set smaller, so that two tiles fit across a phone.
const LONGEST_LARGE_VALUE = 7;

export function StatTile({
  icon,
  tone,
  value,
  label,
  hint,
  onPress,
  action,
  stacked,
}) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const isLong = String(value).length > LONGEST_LARGE_VALUE;
  const isTight = isNarrow || (isLong && !stacked);
  const Line = stacked ? Stack : Row;

  const content = (
    <>
      <Line
        gap="sm"
        wrap
        style={[styles.figure, action && !stacked && styles.besideAction]}
      >
        {icon && <IconDisc icon={icon} tone={tone} size={36} />}
        <Text variant={isTight ? 'heading' : 'title'}>{value}</Text>
      </Line>

      <Text tone="muted">{label}</Text>
      {!!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </>
  );

  return (
    <Surface style={styles.tile}>
      {onPress ? (
        <Touchable feedback="fill" onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}

      {action && <View style={styles.action}>{action}</View>}
    </Surface>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  tile: { flexGrow: 1, borderRadius: radius.md },
  content: { flexGrow: 1, gap: 2, padding: space.md, borderRadius: radius.md },
  figure: { marginBottom: space.xs },
  besideAction: { marginRight: space.xl },
  action: { position: 'absolute', top: 0, right: 0 },
}));
