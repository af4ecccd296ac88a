import { isApproximate } from '@curbloop/domain/places/pins';
import { depotInput } from '@curbloop/domain/schemas/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MapView, PinEditor } from '../../components/map';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  FormSheet,
  Row,
  Section,
  Sheet,
  Text,
  TextField,
} from '../../components/ui';
import { useAddSheet, useSaveDepot } from '../../hooks/catalog';
import { useMe } from '../../hooks/data';
import { useAddressDots } from '../../hooks/places';
import { useDisclosure, useZodForm } from '../../hooks/ui';

function AddressSheet({ depot, onClose }) {
  const { t } = useTranslation();
  const save = useSaveDepot();
  const form = useZodForm(depotInput, { address: depot?.address ?? '' });

  // Saving the same address again would lose a pin that was placed by hand.
  const submit = (values) =>
    values.address !== depot?.address && save.mutateAsync(values);

  return (
    <FormSheet
      title={t('Depot')}
      size="small"
      form={form}
      submitLabel={t('Save depot')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="address"
        kind="street"
        label={t('Depot address')}
        hint={t('Street and ZIP code. You can move the pin afterwards.')}
      />
    </FormSheet>
  );
}

function DepotPinSheet({ depot, onClose }) {
  const { t } = useTranslation();
  const save = useSaveDepot();
  const [pin, setPin] = useState(depot);
  const dots = useAddressDots(pin);

  return (
    <Sheet
      title={t('Place the pin')}
      subtitle={depot.address}
      dirty={pin !== depot}
      onClose={onClose}
      footer={
        <Button
          label={t('Save pin')}
          disabled={pin === depot}
          loading={save.isPending}
          onPress={() =>
            save.mutate(
              { address: depot.address, ...pin },
              { onSuccess: onClose },
            )
          }
        />
      }
    >
      <Text tone="muted">
        {t('Drag the map, or tap it, until the pin is where the trucks park.')}
      </Text>
      <PinEditor value={pin} startZoom={15} dots={dots} onChange={setPin} />
    </Sheet>
  );
}

function DepotCard({ depot, isOwner, onEdit }) {
  const { t } = useTranslation();
  const dots = useAddressDots(depot);
  const pinSheet = useDisclosure();

  return (
    <Card>
      <Text variant="strong">{depot.address}</Text>
      <MapView
        depot={depot}
        dots={dots}
        fitKey={`${depot.lat} ${depot.lng}`}
        label={t('Map of the depot')}
        style={{ height: 200 }}
      />

      {isApproximate(depot.pinSource) && (
        <Banner
          tone="warning"
          message={t(
            'This pin is approximate, and every route starts and ends at it.',
          )}
        />
      )}

      {isOwner && (
        <Row wrap gap="sm">
          <Button
            flex
            size="small"
            variant="outline"
            label={t('Edit address')}
            onPress={onEdit}
          />
          <Button
            flex
            size="small"
            variant="outline"
            label={t('Move pin')}
            onPress={pinSheet.open}
          />
        </Row>
      )}

      {pinSheet.visible && (
        <DepotPinSheet depot={depot} onClose={pinSheet.close} />
      )}
    </Card>
  );
}

export function DepotSection() {
  const { t } = useTranslation();
  const { role, company } = useMe();
  const sheet = useAddSheet('depot');
  const isOwner = role === 'owner';

  return (
    <Section title={t('Depot')}>
      {company.depot ? (
        <DepotCard
          depot={company.depot}
          isOwner={isOwner}
          onEdit={sheet.open}
        />
      ) : (
        <Card>
          <EmptyState
            compact
            icon="warehouse"
            tone="violet"
            title={t('No depot yet')}
            message={t('Routes start and end where your trucks park.')}
            action={
              isOwner && { label: t('Set the depot'), onPress: sheet.open }
            }
          />
        </Card>
      )}

      {sheet.visible && (
        <AddressSheet depot={company.depot} onClose={sheet.close} />
      )}
    </Section>
  );
}
