import { useFormat } from '../../hooks/data';
import { makeStyles } from '../../hooks/ui';
import { Row, Stack, Text } from '../ui';

/** A strip of `[label, count]` pairs. */
export function Figures({ figures }) {
  const styles = useStyles();
  const format = useFormat();

  return (
    <Row align="start" style={styles.strip}>
      {figures.map(([label, count]) => (
        <Stack key={label} gap="none" flex>
          <Text variant="heading">{format.number(count)}</Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  strip: {
    marginTop: 'auto',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
  },
}));
