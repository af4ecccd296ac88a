import { daysBetween } from '@curbloop/domain/dates';
import { countStops } from '@curbloop/domain/routing/words';
import { HORIZON_DAYS } from '@curbloop/domain/schedule/plan-visits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CLOSURE_KINDS } from '../../components/schedule';
import { Banner, Button, Card, KeyValue, Row, Text } from '../../components/ui';
import { useFormat, useToday } from '../../hooks/data';
import { MoveDaySheet } from './sheets/MoveDaySheet';

/** The calendar's chosen day: its stops by zone, and what can be done with it. */
export function DayCard({ date, day, closures }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isFarOff = daysBetween(useToday(), date) > HORIZON_DAYS;
  const [moving, setMoving] = useState(null);

  function summary() {
    if (!day) return t('No stops booked');

    return day.pending === day.stops
      ? countStops(day.stops, t)
      : t('{{done}} done · {{skipped}} skipped · {{pending}} left', day);
  }

  return (
    <Card title={format.dateLabel(date)} subtitle={summary()}>
      {closures.map(({ id, name, kind }) => {
        const { label, icon, tone } = CLOSURE_KINDS[kind];

        return (
          <Banner
            key={id}
            tone={tone}
            icon={icon}
            title={name}
            message={t(label)}
          />
        );
      })}

      {isFarOff && (
        <Text tone="muted">
          {t('Regular visits are booked eight weeks ahead.')}
        </Text>
      )}

      {day?.zones.map((zone) => (
        <KeyValue
          key={zone.id}
          label={zone.name ?? t('No zone')}
          value={countStops(zone.stops, t)}
        />
      ))}

      {day && (
        <>
          <Button
            icon="map-marker-path"
            label={t('Open routes')}
            onPress={() => navigation.navigate('Routes', { date })}
          />

          <Row gap="sm">
            <Button
              flex
              size="small"
              variant="tinted"
              label={t('Visits')}
              onPress={() => navigation.navigate('Jobs', { date })}
            />

            {day.pending > 0 && (
              <Button
                flex
                size="small"
                variant="tinted"
                label={t('Move day')}
                onPress={() => setMoving(day)}
              />
            )}
          </Row>
        </>
      )}

      {moving && <MoveDaySheet day={moving} onClose={() => setMoving(null)} />}
    </Card>
  );
}
