import { dotted } from '@curbloop/domain/facts';
import { msg } from '@curbloop/domain/language';
import { useTranslation } from 'react-i18next';

import { useFormat, useNow } from '../../hooks/data';
import {
  Button,
  Card,
  Icon,
  IconDisc,
  Pill,
  ProgressBar,
  Row,
  Stack,
  Text,
  Titles,
} from '../ui';

const SIGNALS = {
  live: { label: msg('Live'), tone: 'success', icon: 'access-point' },
  stale: { label: msg('No signal'), tone: 'warning', icon: 'access-point-off' },
  waiting: { label: msg('Locating'), tone: 'info', icon: 'crosshairs-gps' },
  location_off: {
    label: msg('Location off'),
    tone: 'warning',
    icon: 'map-marker-off-outline',
  },
  off_shift: { label: msg('Off shift'), tone: 'muted' },
};

function Fact({ icon, children }) {
  return (
    <Row gap="sm">
      <Icon name={icon} size={18} tone="muted" />
      <Text flex>{children}</Text>
    </Row>
  );
}

function Progress({ truck: { progress, route, color } }) {
  const { t } = useTranslation();
  const { total, left, skipped } = progress;

  if (total === 0) return <Text tone="muted">{t('No route today')}</Text>;

  const finished = total - left;
  const words = t('{{finished}} of {{total}} finished', { finished, total });

  return (
    <Stack gap="xs">
      <ProgressBar value={finished} max={total} color={color} label={words} />
      <Text variant="caption" tone="muted">
        {dotted(
          words,
          skipped > 0 && t('{{number}} skipped', { number: skipped }),
          route.status === 'draft' && t('not published'),
        )}
      </Text>
    </Stack>
  );
}

function ShiftFact({ shift: { position, startedAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();

  function describe() {
    if (!position) {
      return t('On shift since {{time}}', { time: format.time(startedAt) });
    }

    const seconds = (now - new Date(position.at)) / 1000;

    return seconds < 60
      ? t('Last seen just now')
      : t('Last seen {{duration}} ago, at {{time}}', {
          duration: format.duration(seconds),
          time: format.time(position.at),
        });
  }

  return <Fact icon="clock-outline">{describe()}</Fact>;
}

export function TruckCard({ truck, selected, onPress, onMessage, onCall }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { truckName, driverName, route, shift, color } = truck;
  const { nextStop } = truck.progress;
  const signal = SIGNALS[truck.signal];

  const contacts = [
    { label: t('Message'), icon: 'message-outline', onPress: onMessage },
    { label: t('Call'), icon: 'phone-outline', onPress: onCall },
  ].filter((contact) => contact.onPress);

  const footer = contacts.length > 0 && (
    <Row gap="sm">
      {contacts.map((contact) => (
        <Button
          key={contact.icon}
          flex
          size="small"
          variant="tinted"
          {...contact}
        />
      ))}
    </Row>
  );

  return (
    <Card selected={selected} onPress={onPress} footer={footer}>
      <Row>
        <IconDisc icon="truck" color={color} />

        <Titles
          title={truckName ?? driverName}
          hint={truckName && driverName}
          aside={<Pill {...signal} label={t(signal.label)} />}
        />
      </Row>

      <Progress truck={truck} />

      {Boolean(nextStop || shift) && (
        <Stack gap="xs">
          {nextStop && (
            <Fact icon="map-marker-outline">
              {nextStop.status === 'in_progress'
                ? t('Cleaning at {{address}}', { address: nextStop.streetLine })
                : t('Next: {{address}}', { address: nextStop.streetLine })}
            </Fact>
          )}
          {route?.finishAt && (
            <Fact icon="flag-checkered">
              {t('Back around {{time}}', { time: format.time(route.finishAt) })}
            </Fact>
          )}
          {shift && <ShiftFact shift={shift} />}
        </Stack>
      )}
    </Card>
  );
}
