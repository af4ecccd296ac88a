import { dotted } from '@curbloop/domain/facts';
import { ITEMS } from '@curbloop/domain/onboarding/checklist';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { makeStyles, useLayout } from '../../hooks/ui';
import { ActionMenu, Card, Checkbox, Chip, ListRow, Row, Text } from '../ui';
import { ITEM_ICONS } from './looks';
import { StagePill } from './StagePill';
import { Stars } from './Stars';

/** `picking` is `{isPicked, toggle}` while rows are being picked. */
export function QueueRow({ entry, isOpen, picking, actions, onOpen, onFix }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { isNarrow } = useLayout();
  const {
    name,
    streetLine,
    stage,
    blockers,
    firstVisitDate,
    snoozedUntil,
    remindedOn,
    note,
    rating,
  } = entry;

  const footnotes = [
    blockers.includes('firstPayment') && t('Cleaned, and waiting for payment'),
    snoozedUntil &&
      t('Snoozed until {{date}}', { date: format.date(snoozedUntil, 'short') }),
    entry.canBeReminded &&
      remindedOn &&
      t('Reminded {{date}}', { date: format.date(remindedOn, 'short') }),
    stage !== 'complete' && note?.text,
  ].filter(Boolean);

  const standing =
    rating && stage === 'complete' ? (
      <Stars value={rating} />
    ) : (
      <StagePill stage={stage} />
    );

  return (
    <Card
      padded={false}
      gap="none"
      selected={picking ? picking.isPicked : isOpen}
    >
      <ListRow
        lines={2}
        title={name}
        hint={dotted(
          firstVisitDate && format.dateLabel(firstVisitDate, 'medium'),
          streetLine,
        )}
        before={
          picking && (
            <Checkbox
              label={t('Select {{name}}', { name })}
              value={picking.isPicked}
              onChange={picking.toggle}
            />
          )
        }
        trailing={!isNarrow && standing}
        action={
          <ActionMenu
            label={t('Actions for {{name}}', { name })}
            title={name}
            actions={actions}
          />
        }
        onPress={picking ? picking.toggle : onOpen}
      >
        {footnotes.length > 0 && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {dotted(...footnotes)}
          </Text>
        )}
        {isNarrow && standing}
      </ListRow>

      {blockers.length > 0 && (
        <Row wrap gap="xs" style={styles.blockers}>
          {blockers.map((item) => (
            <Chip
              key={item}
              icon={ITEM_ICONS[item]}
              label={t(ITEMS[item].gap)}
              onPress={() => onFix(item)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  blockers: {
    marginTop: -space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
}));
