import { BILLING_MODES } from '@curbloop/domain/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Columns,
  ListRow,
  Menu,
  QueryState,
  Screen,
  Stack,
  SwitchField,
  Text,
} from '../../components/ui';
import { usePlans, useSavePlan, useZones } from '../../hooks/catalog';
import { useFormat } from '../../hooks/data';
import { useEnrollmentChoices } from '../../hooks/enrollment';
import { useDisclosure } from '../../hooks/ui';
import { openPath } from '../../stores/destination';
import { LogoCard } from '../settings/LogoCard';
import { CutoffCard } from './CutoffCard';
import { CapacitySheet, TermsSheet } from './SettingsSheets';

/** A card about the plans or the zones, which leads to adding the first. */
function CatalogCard({ query, addLabel, addPath, children, ...heading }) {
  return (
    <Card {...heading}>
      <QueryState query={query} compact>
        {({ items }) =>
          items.length > 0 ? (
            children(items)
          ) : (
            <Button
              variant="tinted"
              icon="plus"
              label={addLabel}
              onPress={() => openPath(addPath)}
            />
          )
        }
      </QueryState>
    </Card>
  );
}

function PlansShown() {
  const { t } = useTranslation();
  const format = useFormat();
  const savePlan = useSavePlan();

  return (
    <CatalogCard
      title={t('Plans shown online')}
      subtitle={t('The office can still sell the others.')}
      query={usePlans({ archived: false })}
      addLabel={t('Add a plan')}
      addPath="/plans?add=plan"
    >
      {(plans) =>
        plans.map(({ id, name, priceCents, billingMode, soldOnline }) => (
          <SwitchField
            key={id}
            label={name}
            hint={`${format.price(priceCents)} ${t(BILLING_MODES[billingMode].unit)}`}
            value={soldOnline}
            onChange={(isOn) => savePlan.mutate({ id, soldOnline: isOn })}
          />
        ))
      }
    </CatalogCard>
  );
}

function Capacity() {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState(null);

  return (
    <>
      <CatalogCard
        title={t('Stops a day')}
        subtitle={t(
          "A full day isn't offered. When all are full, people join the waitlist.",
        )}
        query={useZones({ archived: false })}
        addLabel={t('Add a zone')}
        addPath="/plans?add=zone"
      >
        {(zones) => (
          <Menu plain>
            {zones.map((zone) => (
              <ListRow
                key={zone.id}
                title={zone.name}
                hint={format.weekdayLabel(zone.serviceWeekday)}
                value={
                  zone.dailyCapacity
                    ? format.number(zone.dailyCapacity)
                    : t('No limit')
                }
                valueTone={zone.dailyCapacity ? undefined : 'muted'}
                onPress={() => setEditing(zone)}
              />
            ))}
          </Menu>
        )}
      </CatalogCard>

      {editing && (
        <CapacitySheet zone={editing} onClose={() => setEditing(null)} />
      )}
    </>
  );
}

function Terms({ terms }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <Card
      title={t('Terms')}
      subtitle={t(
        'The price, renewal and cancellation terms are written for you.',
      )}
    >
      {!!terms && <Text numberOfLines={6}>{terms}</Text>}

      <Button
        variant="tinted"
        icon="pencil-outline"
        label={terms ? t('Edit your own terms') : t('Add your own terms')}
        onPress={sheet.open}
      />

      {sheet.visible && <TermsSheet terms={terms} onClose={sheet.close} />}
    </Card>
  );
}

export function EnrollmentSettings() {
  const { t } = useTranslation();
  const choices = useEnrollmentChoices();

  return (
    <Screen title={t('Sign-up settings')} width="wide">
      <QueryState query={choices}>
        {({ terms, cutoff }) => (
          <Columns>
            <Stack>
              <LogoCard />
              <PlansShown />
              <Terms terms={terms} />
            </Stack>
            <Stack>
              <CutoffCard cutoff={cutoff} />
              <Capacity />
            </Stack>
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}
