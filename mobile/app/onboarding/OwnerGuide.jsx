import { msg } from '@curbloop/domain/language';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TaskRow } from '../../components/onboarding';
import { Button, Card, Menu, ProgressBar } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useChangeGuide, useGuide } from '../../hooks/onboarding';
import { useToast } from '../../hooks/ui';
import { openPath } from '../../stores/destination';

const STEPS = {
  plan: { title: msg('Add a plan') },
  zone: {
    title: msg('Add a zone'),
    hint: msg('The ZIP codes you serve, and on which day'),
    icon: 'map-outline',
    path: '/plans?add=zone',
  },
  depot: {
    title: msg('Set your depot'),
    hint: msg('Where routes start and end'),
    icon: 'warehouse',
    path: '/plans?add=depot',
  },
  addressFile: {
    title: msg('Upload an address file'),
    hint: msg('Exact pins make short routes'),
    icon: 'map-marker-multiple-outline',
    path: '/addresses',
    otherWay: { label: msg('Not now'), choice: { skipsAddressFile: true } },
  },
  customers: {
    title: msg('Bring in your customers'),
    hint: msg('From a spreadsheet or another app'),
    icon: 'account-multiple-plus-outline',
    path: '/import',
    otherWay: { label: msg('Add one'), path: '/customers' },
  },
  driver: {
    title: msg('Invite a driver'),
    hint: msg('They get the route on their phone'),
    icon: 'truck-outline',
    path: '/settings/staff',
    otherWay: { label: msg('I drive'), choice: { drivesAlone: true } },
  },
  signUpLink: {
    title: msg('Share your sign-up link'),
    hint: msg('New customers book themselves'),
    icon: 'link-variant',
    path: '/enrollment',
    choice: { sharedLink: true },
  },
};

function Steps({ steps }) {
  const { t } = useTranslation();
  const toast = useToast();
  const change = useChangeGuide();

  const total = Object.keys(STEPS).length;
  const done = Object.keys(STEPS).filter((step) => steps[step]).length;
  const progress = t('{{done}} of {{total}} done', { done, total });

  function take({ choice, path }) {
    if (choice) change.mutate(choice);
    if (path) openPath(path);
  }

  function hide() {
    change.mutate({ dismissed: true });
    toast.info(t('Guide hidden'), {
      action: {
        label: t('Undo'),
        onPress: () => change.mutate({ dismissed: false }),
      },
    });
  }

  if (done === total) return null;

  return (
    <Card
      title={t('Get ready for your first route')}
      subtitle={progress}
      action={
        <Button variant="quiet" size="small" label={t('Hide')} onPress={hide} />
      }
    >
      <ProgressBar value={done} max={total} label={progress} />

      <Menu plain>
        {Object.entries(STEPS).map(
          ([step, { title, hint, icon, otherWay }]) => (
            <TaskRow
              key={step}
              isDone={steps[step]}
              icon={icon}
              title={t(title)}
              hint={hint && t(hint)}
              onPress={() => take(STEPS[step])}
              action={
                otherWay && (
                  <Button
                    variant="quiet"
                    size="small"
                    label={t(otherWay.label)}
                    onPress={() => take(otherWay)}
                  />
                )
              }
            />
          ),
        )}
      </Menu>
    </Card>
  );
}

/** For the dashboard. It shows from the first plan until every step is done. */
export function OwnerGuide() {
  const { role } = useMe();
  const isFocused = useIsFocused();
  const guide = useGuide(isFocused && role === 'owner').data;

  return guide?.steps.plan && !guide.dismissed ? (
    <Steps steps={guide.steps} />
  ) : null;
}
