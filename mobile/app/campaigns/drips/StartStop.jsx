import { msg } from '@curbloop/domain/language';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../../components/ui';
import { useAudienceCount, useUpdateCampaign } from '../../../hooks/campaigns';
import { useFormat } from '../../../hooks/data';
import { useConfirm, useLayout } from '../../../hooks/ui';

export function StartStop({ campaign }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { isWide } = useLayout();

  const audience = useAudienceCount(campaign);
  const start = useUpdateCampaign(msg('Campaign started'));
  const stop = useUpdateCampaign(msg('Campaign stopped'));

  const { id, trigger, status, steps } = campaign;
  const count = audience.isPlaceholderData ? undefined : audience.data?.count;
  const sendsNow = trigger === 'manual';

  async function askToStart() {
    const agreed =
      !sendsNow ||
      (await confirm({
        title: t('Start it for {{number}} people?', {
          count,
          number: format.number(count),
          defaultValue_one: 'Start it for {{number}} person?',
        }),
        message: t('Its days count from now. Nobody gets a step twice.'),
        confirmLabel: t('Start'),
      }));

    if (agreed) start.mutate({ id, status: 'active' });
  }

  async function askToStop() {
    const agreed = await confirm({
      title: t('Stop this campaign?'),
      message: t(
        'It ends for everyone in progress, and messages that are waiting are not sent.',
      ),
      confirmLabel: t('Stop', { context: 'verb' }),
      danger: true,
    });

    if (agreed) stop.mutate({ id, status: 'stopped' });
  }

  return (
    <Row justify="end">
      {status === 'active' ? (
        <Button
          variant="dangerOutline"
          icon="stop-circle-outline"
          label={t('Stop campaign')}
          flex={!isWide}
          loading={stop.isPending}
          onPress={askToStop}
        />
      ) : (
        <Button
          icon="play"
          label={t('Start campaign')}
          flex={!isWide}
          disabled={steps.length === 0 || (sendsNow && !count)}
          loading={start.isPending}
          onPress={askToStart}
        />
      )}
    </Row>
  );
}
