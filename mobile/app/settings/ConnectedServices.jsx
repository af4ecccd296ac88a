import { msg } from '@curbloop/domain/language';
import { useTranslation } from 'react-i18next';

import { Banner, ListRow, Menu, Pill, Row, Screen } from '../../components/ui';
import { useHeldUp } from '../../hooks/dashboard';
import { useMe } from '../../hooks/data';
import { space } from '../../styles';

const SERVICES = [
  {
    key: 'billing',
    carries: 'charges',
    icon: 'credit-card-outline',
    title: msg('Card payments'),
    on: msg('Customers keep a card on file, and it is charged for you.'),
    off: msg(
      'Sign-up takes no card. Invoices are emailed, and you record cash or checks.',
    ),
  },
  {
    key: 'email',
    carries: 'emails',
    icon: 'email-outline',
    title: msg('Email'),
    on: msg('Invites, sign-in codes, invoices and notices go by email.'),
    off: msg('No invite, sign-in code or invoice can be emailed.'),
  },
  {
    key: 'sms',
    carries: 'texts',
    icon: 'message-text-outline',
    title: msg('Text messages'),
    on: msg('Customers who agreed get reminders and replies by text.'),
    off: msg('Notices go by email and in the app.'),
  },
  {
    key: 'push',
    icon: 'bell-outline',
    title: msg('Push notifications'),
    on: msg('Phones are alerted even when the app is closed.'),
    off: msg('Alerts show while the app is running, and when it is opened.'),
  },
];

function describeState({ on, off }, { isOn, waiting, t }) {
  if (!isOn) {
    return { tone: 'warning', label: t('Not connected'), hint: t(off) };
  }

  if (waiting) {
    return {
      tone: 'error',
      label: t('Interrupted'),
      hint: t('{{waiting}}. We keep trying, and nothing is lost.', { waiting }),
    };
  }

  return { tone: 'success', label: t('Connected'), hint: t(on) };
}

export function ConnectedServices() {
  const { t } = useTranslation();
  const { services } = useMe();
  const heldUp = useHeldUp();

  return (
    <Screen title={t('Connected services')}>
      <Menu>
        {SERVICES.map((service) => {
          const { key, carries, icon, title } = service;
          const { tone, label, hint } = describeState(service, {
            isOn: services[key],
            waiting: heldUp[carries],
            t,
          });

          return (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              title={t(title)}
              hint={hint}
            >
              <Row style={{ marginTop: space.xs }}>
                <Pill tone={tone} label={label} />
              </Row>
            </ListRow>
          );
        })}
      </Menu>

      <Banner
        tone="info"
        message={t(
          "Whoever runs your Curbloop server connects these in the server's settings.",
        )}
      />
    </Screen>
  );
}
