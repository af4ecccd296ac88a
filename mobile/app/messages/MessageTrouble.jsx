import { msg } from '@curbloop/domain/language';
import { DELIVERY_REASONS } from '@curbloop/domain/notices/deliveries';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Row } from '../../components/ui';
import { useMe, useOnline } from '../../hooks/data';
import {
  useCopyMessage,
  useMessageChanges,
  useRetryMessage,
} from '../../hooks/messages';

const KEYWORD_NOTES = {
  stop: msg('This turned their texts off. Their service is unchanged.'),
  start: msg('They asked to get texts again.'),
  help: msg('They were sent your contact details.'),
};

function Unsent({ message }) {
  const { t } = useTranslation();
  const copy = useCopyMessage();
  const changes = useMessageChanges();
  const isOnline = useOnline();
  const { status, failures, photos, error } = message.unsent;

  const isRefused = status === 'refused';
  const hasFailedPhoto =
    photos.some(({ path }) => !path) &&
    (isRefused || (isOnline && failures > 0));

  if (!isRefused && !hasFailedPhoto) return null;

  const choices = [
    isRefused && [t('Try again'), changes.sendAgain],
    message.text &&
      (hasFailedPhoto
        ? [t('Send without the photo'), changes.sendWithoutPhoto]
        : [t('Copy'), copy]),
    [t('Discard'), changes.discard],
  ];

  return (
    <Banner
      tone={isRefused ? 'error' : 'warning'}
      message={
        error?.message ?? t("The photo hasn't gone yet. We keep trying.")
      }
    >
      <Row gap="xs" wrap>
        {choices.filter(Boolean).map(([label, act]) => (
          <Button
            key={label}
            size="small"
            variant="quiet"
            label={label}
            onPress={() => act(message)}
          />
        ))}
      </Row>
    </Banner>
  );
}

function Undelivered({ message: { id, deliveries } }) {
  const { t } = useTranslation();
  const retry = useRetryMessage();
  const { reason } =
    deliveries.find(({ status }) => status === 'failed') ?? deliveries[0];

  return (
    <Banner
      tone="error"
      message={t(DELIVERY_REASONS[reason])}
      action={{
        label: t('Retry'),
        loading: retry.isPending,
        onPress: () => retry.mutate(id),
      }}
    />
  );
}

/** What went wrong with a message, if anything, and the ways to put it right. */
export function MessageTrouble({ message }) {
  const { t } = useTranslation();
  const { memberId } = useMe();
  const keyword = message.details?.keyword;

  if (message.unsent) return <Unsent message={message} />;
  if (!memberId) return null;
  if (message.deliveryStatus === 'failed')
    return <Undelivered message={message} />;

  return keyword ? (
    <Banner
      tone={keyword === 'stop' ? 'warning' : 'info'}
      message={t(KEYWORD_NOTES[keyword])}
    />
  ) : null;
}
