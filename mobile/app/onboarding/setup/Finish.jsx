import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  Screen,
  Timeline,
} from '../../../components/ui';
import { useFormat, useMe } from '../../../hooks/data';
import { openPath } from '../../../stores/destination';

export function Finish({ checklist: { tasks, nextVisit }, onRestart }) {
  const { t } = useTranslation();
  const { company } = useMe();
  const format = useFormat();
  const count = tasks.length;

  const nextSteps = [
    {
      title: t('Leave your bins out'),
      hint: t('Empty, after the trash has been collected.'),
    },
    {
      title: t('We clean them on the spot'),
      hint: t("You don't need to be home."),
    },
    {
      title: t('You get the photos'),
      hint: t('They are in your account as soon as we finish.'),
    },
  ];

  const seeYou =
    nextVisit && t('See you on {{date}}.', { date: format.date(nextVisit) });

  return (
    <Screen
      centered
      title={company.name}
      footer={
        <Button
          label={t('Go to my account')}
          onPress={() => openPath('/', { replace: true })}
        />
      }
    >
      {count === 0 ? (
        <EmptyState
          icon="check-bold"
          tone="success"
          title={t("You're all set")}
          message={seeYou}
        />
      ) : (
        <EmptyState
          icon="progress-check"
          tone="warning"
          title={t('{{count}} steps are left for later', {
            count,
            defaultValue_one: '{{count}} step is left for later',
          })}
          message={seeYou}
        >
          <Button
            variant="tinted"
            label={t('Finish now')}
            onPress={onRestart}
          />
        </EmptyState>
      )}

      {nextVisit && (
        <Card title={t('On the day')}>
          <Timeline items={nextSteps} />
        </Card>
      )}
    </Screen>
  );
}
