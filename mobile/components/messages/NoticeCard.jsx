import { dotted } from '@curbloop/domain/facts';
import { msg } from '@curbloop/domain/language';
import { DELIVERY_REASONS } from '@curbloop/domain/notices/deliveries';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { makeStyles } from '../../hooks/ui';
import { Button, Icon, Row, Stack, Text } from '../ui';
import { MessagePhoto } from './MessagePhoto';
import { MessageText } from './MessageText';

const STATUSES = {
  email: {
    queued: msg('Email queued'),
    sent: msg('Email sent'),
    failed: msg('Email failed'),
    skipped: msg('Email skipped'),
  },
  sms: {
    queued: msg('Text queued'),
    sent: msg('Text sent'),
    failed: msg('Text failed'),
    skipped: msg('Text skipped'),
  },
};

const ICONS = {
  queued: 'clock-outline',
  sent: 'check',
  failed: 'alert-circle-outline',
  skipped: 'minus',
};

function DeliveryLine({ channel, status, reason }) {
  const { t } = useTranslation();
  const tone = status === 'failed' ? 'error' : 'muted';
  const why = DELIVERY_REASONS[reason];

  return (
    <Row gap="xs">
      <Icon name={ICONS[status]} size={14} tone={tone} />
      <Text variant="caption" tone={tone}>
        {dotted(t(STATUSES[channel][status]), why && t(why))}
      </Text>
    </Row>
  );
}

/** An automatic message. The office also sees how its email and text fared. */
export function NoticeCard({ message, showsDeliveries, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { details, text, sentAt, deliveries } = message;

  return (
    <Stack gap="xs" style={styles.notice}>
      {!!details.title && <Text variant="label">{details.title}</Text>}
      <MessageText variant="body" text={text} />
      <MessagePhoto message={message} />

      <Row justify="between">
        <Text variant="caption" tone="muted">
          {t('{{time}} · automatic', { time: format.time(sentAt) })}
        </Text>
        {onOpen && (
          <Button
            size="small"
            variant="quiet"
            label={t('Open')}
            onPress={onOpen}
          />
        )}
      </Row>

      {showsDeliveries &&
        deliveries.map((delivery) => (
          <DeliveryLine key={delivery.channel} {...delivery} />
        ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  notice: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
}));
