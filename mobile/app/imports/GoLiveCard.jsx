import { goLiveInput } from '@curbloop/domain/schemas/imports';
import { useTranslation } from 'react-i18next';

import { Card, DateField, FormSheet, IconButton } from '../../components/ui';
import { useFormat, useToday } from '../../hooks/data';
import { useChangeGoLive } from '../../hooks/imports';
import { useDisclosure, useZodForm } from '../../hooks/ui';

export function GoLiveCard({ record: { id, goLiveDate }, isOwner }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const sheet = useDisclosure();
  const form = useZodForm(goLiveInput, { goLiveDate });
  const changeGoLive = useChangeGoLive();
  const isLive = goLiveDate <= today;
  const date = format.date(goLiveDate, isLive ? 'full' : 'medium');

  return (
    <Card
      icon="calendar-start"
      tone="info"
      title={
        isLive
          ? t('Live since {{date}}', { date })
          : t('Goes live on {{date}}', { date })
      }
      subtitle={
        isLive
          ? t('Reminders and monthly billing are on')
          : t('Reminders and monthly billing wait until then')
      }
      action={
        isOwner &&
        !isLive && (
          <IconButton
            icon="pencil-outline"
            label={t('Change the go-live date')}
            onPress={sheet.open}
          />
        )
      }
    >
      <FormSheet
        visible={sheet.visible}
        onClose={sheet.close}
        title={t('Change the go-live date')}
        size="small"
        form={form}
        onSubmit={(values) => changeGoLive.mutateAsync({ id, ...values })}
      >
        <DateField
          control={form.control}
          name="goLiveDate"
          label={t('Go-live date')}
          hint={t('The day after your old system stops billing.')}
          min={today}
        />
      </FormSheet>
    </Card>
  );
}
