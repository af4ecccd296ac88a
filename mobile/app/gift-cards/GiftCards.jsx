import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IssueSheet } from '../../components/gift-cards';
import {
  ActionMenu,
  Button,
  EmptyState,
  HeaderFigures,
  IconButton,
  Screen,
  SplitView,
} from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import {
  useGiftCards,
  useGiftCardSummary,
  useIssueGiftCard,
} from '../../hooks/gift-cards';
import { useListParams } from '../../hooks/lists';
import { useLayout } from '../../hooks/ui';
import { GiftCardPage } from './GiftCard';
import { GiftCardFilters, GiftCardList, LIST_WIDTH } from './GiftCardList';
import { RedeemSheet } from './RedeemSheet';

function HeaderActions({ send, print, redeem }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();

  if (isWide) {
    return (
      <>
        <Button
          size="small"
          variant="onHeader"
          {...redeem}
          label={t('Redeem')}
        />
        {print && <Button size="small" variant="onHeader" {...print} />}
        {send && <Button size="small" {...send} />}
      </>
    );
  }

  return send ? (
    <>
      <IconButton {...send} />
      <ActionMenu
        label={t('More for gift cards')}
        title={t('Gift cards')}
        actions={[print, redeem]}
      />
    </>
  ) : (
    <IconButton {...redeem} />
  );
}

function NoCards({ send, print }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="gift-outline"
      title={t('No gift cards yet')}
      message={
        send
          ? t(
              'Email a card with a message, or print a batch to sell from the truck.',
            )
          : t('Cards that the owner issues will show here.')
      }
      action={send}
    >
      {print && (
        <Button variant="quiet" {...print} label={t('Print a batch')} />
      )}
    </EmptyState>
  );
}

export function GiftCards({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const isOwner = useMe().role === 'owner';
  const [sheet, openSheet] = useState(null);

  const list = useListParams(['stage', 'batchId']);
  const cards = useGiftCards(list.filter);
  const summary = useGiftCardSummary().data;

  const openId = isWide ? list.openId : undefined;
  const open = ({ id }) =>
    isWide ? list.change({ id }) : navigation.navigate('GiftCard', { id });
  const close = () => openSheet(null);

  const issue = useIssueGiftCard({
    onSuccess(card) {
      close();
      open(card);
    },
  });

  const actions = {
    send: isOwner && {
      label: t('Send a gift card'),
      icon: 'plus',
      onPress: () => openSheet('issue'),
    },
    print: isOwner && {
      label: t('Printed cards'),
      icon: 'printer-outline',
      onPress: () => navigation.navigate('PrintedCards'),
    },
    redeem: {
      label: t('Redeem for a customer'),
      icon: 'wallet-outline',
      onPress: () => openSheet('redeem'),
    },
  };

  const held = (stage) => summary && format.money(summary[stage].cents);
  const figures = [
    { label: t('Sold, not redeemed'), value: held('issued') },
    { label: t('Left in wallets'), value: held('active') },
  ];

  const hasNone =
    summary && Object.values(summary).every(({ count }) => count === 0);

  return (
    <Screen
      title={t('Gift cards')}
      width="full"
      scroll={false}
      header={!hasNone && <HeaderFigures figures={figures} />}
      actions={!hasNone && <HeaderActions {...actions} />}
    >
      {hasNone ? (
        <NoCards {...actions} />
      ) : (
        <>
          <GiftCardFilters list={list} summary={summary} />
          <SplitView
            listWidth={LIST_WIDTH}
            isEmpty={cards.isEmpty}
            list={
              <GiftCardList
                query={cards}
                list={list}
                openId={openId}
                onOpen={open}
              />
            }
            detail={openId && <GiftCardPage key={openId} id={openId} />}
            placeholder={
              <EmptyState
                icon="gift-outline"
                title={t('Choose a gift card')}
                message={t('Its balance and history open here.')}
              />
            }
          />
        </>
      )}

      {sheet === 'issue' && (
        <IssueSheet onSubmit={issue.mutateAsync} onClose={close} />
      )}
      {sheet === 'redeem' && <RedeemSheet onClose={close} />}
    </Screen>
  );
}
