import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  GiftCardFace,
  GiftCardHistory,
  GiftCardStatus,
  holderOf,
} from '../../components/gift-cards';
import {
  Avatar,
  Button,
  Card,
  Columns,
  KeyValue,
  ListRow,
  Menu,
  QueryState,
  Screen,
  Text,
} from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import { useActivateGiftCard, useGiftCard } from '../../hooks/gift-cards';
import { GiftCardActions } from './GiftCardActions';

function Activate({ card }) {
  const { t } = useTranslation();
  const format = useFormat();
  const activate = useActivateGiftCard();

  return (
    <Card
      title={t('Selling this card?')}
      subtitle={t(
        "Take the buyer's {{amount}}, then activate it. Until then, its code doesn't work.",
        {
          amount: format.price(card.initialCents),
        },
      )}
    >
      <Button
        label={t('Activate')}
        loading={activate.isPending}
        onPress={() => activate.mutate(card.id)}
      />
    </Card>
  );
}

function Facts({ card }) {
  const { t } = useTranslation();
  const format = useFormat();

  const facts = [
    [t('Issued for'), format.money(card.initialCents)],
    [t('Recipient'), card.recipientName],
    [t('Given by'), card.senderName],
    [t('Batch'), card.batchName],
  ].filter(([, value]) => value);

  return (
    <Card>
      <KeyValue label={t('Status')} value={<GiftCardStatus card={card} />} />
      {facts.map(([label, value]) => (
        <KeyValue key={label} label={label} value={value} />
      ))}
      {!!card.message && <Text tone="muted">“{card.message}”</Text>}
    </Card>
  );
}

function Holder({ card: { customerId: id, customerName } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Menu>
      <ListRow
        leading={<Avatar name={customerName} />}
        title={customerName}
        hint={t('Redeemed this card')}
        onPress={() => navigation.navigate('Customer', { id })}
      />
    </Menu>
  );
}

/** A whole screen, or the pane beside the list. */
export function GiftCardPage({ id }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { company } = useMe();
  const query = useGiftCard(id);

  return (
    <Screen
      title={t('Gift card')}
      subtitle={query.data && (holderOf(query.data) ?? query.data.batchName)}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(card) => (
          <Columns>
            <>
              <GiftCardFace
                companyName={company.name}
                label={t('Balance')}
                amount={format.money(card.balanceCents)}
                code={card.code}
                isDull={card.balanceCents === 0 || card.stage === 'unsold'}
              />
              {card.stage === 'unsold' && <Activate card={card} />}
              <Facts card={card} />
            </>
            <>
              <GiftCardActions card={card} />
              {!!card.customerId && <Holder card={card} />}
              <GiftCardHistory card={card} />
            </>
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}

export const GiftCard = ({ route }) => <GiftCardPage id={route.params.id} />;
