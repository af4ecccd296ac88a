import { describeOffer } from '@curbloop/domain/rewards/referrals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/lists';
import { HeaderButton } from '../../components/navigation';
import {
  ReferralRow,
  ReferrerRow,
  RewardsSheet,
} from '../../components/referrals';
import {
  EmptyState,
  HeaderFigures,
  Row,
  Screen,
  SearchBar,
  Segmented,
  Stack,
  Text,
} from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import {
  useReferrals,
  useReferralSummary,
  useReferrers,
  useSaveRewards,
} from '../../hooks/referrals';
import { useDebounced, useDisclosure, useLayout } from '../../hooks/ui';

function Codes({ label, onOpen }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const q = useDebounced(text) || undefined;

  return (
    <>
      <SearchBar
        value={text}
        onChange={setText}
        placeholder={t('Name, address or code')}
      />
      <PagedList
        key={q}
        query={useReferrers(q)}
        label={label}
        renderItem={({ item }) => (
          <ReferrerRow referrer={item} onPress={() => onOpen(item.id)} />
        )}
        empty={
          <EmptyState
            icon="account-search-outline"
            title={q ? t('No customers match') : t('No customers yet')}
            message={
              q
                ? t('Check the spelling, or try fewer words.')
                : t('Each customer gets a code to share as soon as they join.')
            }
          />
        }
      />
    </>
  );
}

function SignUps({ label, onOpen }) {
  const { t } = useTranslation();

  return (
    <PagedList
      query={useReferrals()}
      label={label}
      renderItem={({ item }) => (
        <ReferralRow
          card
          referral={item}
          hint={t('Referred by {{name}}', { name: item.referrerName })}
          onPress={() => onOpen(item.refereeId)}
        />
      )}
      empty={
        <EmptyState
          icon="account-heart-outline"
          title={t('No referrals yet')}
          message={t(
            'Customers find their link under Refer a friend. Whoever signs up with one shows here.',
          )}
        />
      }
    />
  );
}

function ChangeRewards({ rewards }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const save = useSaveRewards();

  return (
    <>
      <HeaderButton
        icon="pencil-outline"
        label={t('Change rewards')}
        onPress={sheet.open}
      />
      {sheet.visible && (
        <RewardsSheet
          rewards={rewards}
          onSubmit={save.mutateAsync}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function Referrals({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const { role } = useMe();
  const summary = useReferralSummary().data;

  const lists = [
    { value: 'codes', label: t("Customers' codes"), List: Codes },
    { value: 'signups', label: t('Latest sign-ups'), List: SignUps },
  ];

  const chosen =
    lists.find(({ value }) => value === route.params?.view) ?? lists[0];
  const open = (id) => navigation.navigate('Customer', { id });

  const figures = [
    { label: t('Sign-ups'), value: summary && format.number(summary.signups) },
    {
      label: t('Converted'),
      value: summary && format.number(summary.conversions),
    },
    {
      label: t('Credit given'),
      value: summary && format.price(summary.givenCents),
    },
  ];

  return (
    <Screen
      title={t('Referrals')}
      subtitle={summary && describeOffer(summary.rewards, { t, format })}
      width="wide"
      scroll={false}
      header={<HeaderFigures figures={figures} />}
      actions={
        summary &&
        role === 'owner' && <ChangeRewards rewards={summary.rewards} />
      }
    >
      {!isWide && (
        <Segmented
          label={t('Show')}
          options={lists}
          value={chosen.value}
          onChange={(view) => navigation.setParams({ view })}
        />
      )}

      <Row flex gap="xxl" align="stretch">
        {(isWide ? lists : [chosen]).map(({ value, label, List }) => (
          <Stack key={value} flex>
            {isWide && (
              <Text variant="heading" level={2}>
                {label}
              </Text>
            )}
            <List label={label} onOpen={open} />
          </Stack>
        ))}
      </Row>
    </Screen>
  );
}
