import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  describeAudience,
  describeCards,
  describeSignUps,
} from '../../../components/campaigns';
import { CustomerStatus } from '../../../components/customers';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  Grid,
  IconButton,
  KeyValue,
  ListRow,
  Menu,
  QueryState,
  Row,
  Sheet,
} from '../../../components/ui';
import { useBatch, useDeleteBatch } from '../../../hooks/campaigns';
import { useFormat } from '../../../hooks/data';
import { useConfirm, useDisclosure } from '../../../hooks/ui';

function SignUps({ batchId, onLeave }) {
  const navigation = useNavigation();
  const batch = useBatch(batchId);

  function openCustomer({ id }) {
    onLeave();
    navigation.navigate('Customer', { id });
  }

  return (
    <QueryState query={batch} compact>
      {({ signUps }) => (
        <Menu plain>
          {signUps.map((customer) => (
            <ListRow
              key={customer.id}
              leading={<Avatar name={customer.name} />}
              title={customer.name}
              hint={customer.streetLine}
              trailing={<CustomerStatus customer={customer} />}
              onPress={() => openCustomer(customer)}
            />
          ))}
        </Menu>
      )}
    </QueryState>
  );
}

function BatchCard({ batch, onPrint }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const remove = useDeleteBatch();
  const signUps = useDisclosure();

  const { id, number, audience, cardCount, signUpCount, createdAt } = batch;
  const name = t('Batch {{number}}', { number });

  async function askToDelete() {
    const agreed = await confirm({
      title: t('Delete {{name}}?', { name }),
      message: t(
        'Cards that you mailed keep working, but their sign-ups no longer show here.',
      ),
      confirmLabel: t('Delete'),
      danger: true,
    });

    if (agreed) remove.mutate(id);
  }

  return (
    <Card
      icon={audience === 'neighbors' ? 'home-group' : 'account-group-outline'}
      title={name}
      subtitle={format.dateTime(createdAt, 'full')}
      action={
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={t('Delete {{name}}', { name })}
          loading={remove.isPending}
          onPress={askToDelete}
        />
      }
      footer={
        <Row gap="sm">
          <Button
            variant="outline"
            size="small"
            label={describeSignUps(signUpCount, t)}
            disabled={signUpCount === 0}
            flex
            onPress={signUps.open}
          />
          <Button
            variant="tinted"
            size="small"
            icon="printer-outline"
            label={t('Print')}
            flex
            onPress={onPrint}
          />
        </Row>
      }
    >
      <KeyValue
        label={describeAudience(batch, t, format)}
        value={describeCards(cardCount, t, format)}
      />
      <KeyValue
        label={t('Signed up from its QR code')}
        value={format.percent(signUpCount / cardCount)}
        tone={signUpCount > 0 ? 'success' : undefined}
      />

      <Sheet
        visible={signUps.visible}
        onClose={signUps.close}
        title={describeSignUps(signUpCount, t)}
        subtitle={name}
      >
        <SignUps batchId={id} onLeave={signUps.close} />
      </Sheet>
    </Card>
  );
}

export function Batches({ batches, onPrint }) {
  const { t } = useTranslation();

  if (batches.length === 0) {
    return (
      <EmptyState
        icon="mailbox-up-outline"
        title={t('No batches yet')}
        message={t(
          'Make a new batch to choose who gets this card, then print the cards and their labels.',
        )}
      />
    );
  }

  return (
    <Grid minWidth={340} maxColumns={2}>
      {batches.map((batch) => (
        <BatchCard
          key={batch.id}
          batch={batch}
          onPrint={() => onPrint(batch)}
        />
      ))}
    </Grid>
  );
}
