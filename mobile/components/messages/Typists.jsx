import { greetingName } from '@curbloop/domain/names';
import { useTranslation } from 'react-i18next';

import { makeStyles } from '../../hooks/ui';
import { Text } from '../ui';

/** Floats in the list's last margin, so that nothing moves when it appears. */
export function Typists({ names }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (names.length === 0) return null;

  return (
    <Text variant="caption" tone="brand" numberOfLines={1} style={styles.line}>
      {t('{{count}} people are typing…', {
        count: names.length,
        name: greetingName(names[0]),
        defaultValue_one: '{{name}} is typing…',
      })}
    </Text>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  line: {
    position: 'absolute',
    left: space.md,
    bottom: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
}));
