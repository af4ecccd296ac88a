import { addDays } from '@curbloop/domain/dates';
import { dotted } from '@curbloop/domain/facts';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { makeStyles } from '../../hooks/ui';
import { IconButton, Row, Text, Touchable } from '../ui';

/** A header's date, between buttons for the day before and the day after. */
export function DateStepper({ date, today, onChange, onPress, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();

  const nearby = { [today]: t('Today'), [addDays(today, 1)]: t('Tomorrow') };
  const label = nearby[date]
    ? dotted(nearby[date], format.date(date, 'short'))
    : format.dateLabel(date, 'medium');

  return (
    <Row gap="none" style={[styles.track, style]}>
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={t('Previous day')}
        onPress={() => onChange(addDays(date, -1))}
      />

      <Touchable aria-haspopup="dialog" onPress={onPress} style={styles.date}>
        <Text variant="strong" align="center">
          {label}
        </Text>
      </Touchable>

      <IconButton
        variant="plain"
        icon="chevron-right"
        label={t('Next day')}
        onPress={() => onChange(addDays(date, 1))}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  track: {
    borderWidth: 1.5,
    borderRadius: radius.md,
    borderColor: colors.onHeaderLine,
    backgroundColor: colors.onHeaderWash,
  },
  date: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
}));
