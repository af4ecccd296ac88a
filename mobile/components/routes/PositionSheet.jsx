import { stopPosition } from '@curbloop/domain/schemas/routing';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../hooks/ui';
import { Chip, FormSheet, NumberField, Row } from '../ui';

export function PositionSheet({ stop, number, total, onMove, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(stopPosition, { sequence: number });

  function moveTo(sequence) {
    onMove(sequence);
    onClose();
  }

  return (
    <FormSheet
      size="small"
      title={t('Move to a position')}
      subtitle={stop.streetLine}
      submitLabel={t('Move')}
      form={form}
      dirty={false}
      onSubmit={({ sequence }) => onMove(sequence)}
      onClose={onClose}
    >
      <Row gap="sm" wrap>
        <Chip label={t('Make it first')} onPress={() => moveTo(1)} />
        <Chip label={t('Make it last')} onPress={() => moveTo(total)} />
      </Row>

      <NumberField
        control={form.control}
        name="sequence"
        label={t('Stop number')}
        hint={t('From 1 to {{total}}', { total })}
      />
    </FormSheet>
  );
}
