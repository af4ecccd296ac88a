import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/lists';
import {
  Avatar,
  Banner,
  Button,
  Card,
  Chips,
  EmptyState,
  ListRow,
  Pill,
  ProgressBar,
  Row,
  Screen,
  Stack,
} from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import {
  useImported,
  useImportedCounts,
  useTellImported,
} from '../../hooks/onboarding';
import { useConfirm, useLayout } from '../../hooks/ui';

function statusOf({ state, hasCard, hasFailed, isReachable }, t) {
  if (state === 'done')
    return { tone: 'success', label: hasCard ? t('Has a card') : t('Waived') };
  if (!isReachable) return { tone: 'warning', label: t('No email') };
  if (hasFailed) return { tone: 'error', label: t('Failed') };

  return state === 'waiting'
    ? { tone: 'info', label: t('Waiting') }
    : { tone: 'muted', label: t('Not told') };
}

function TellCard({ counts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const tell = useTellImported();
  const Buttons = useLayout().isWide ? Row : Stack;

  const { unreachable } = counts;
  const untold = counts.untold - unreachable.untold;
  const waiting = counts.waiting - unreachable.waiting;
  const toCall = unreachable.untold + unreachable.waiting;

  async function send(state, count) {
    const agreed = await confirm({
      title: t('Send it to {{count}} customers?', {
        count,
        defaultValue_one: 'Send it to {{count}} customer?',
      }),
      message: t(
        'It goes at once, by email, and by text to those who agreed to texts.',
      ),
      confirmLabel: t('Send'),
    });

    if (agreed) tell.mutate({ state });
  }

  const isSending = (state) => tell.isPending && tell.variables.state === state;

  return (
    <Card
      icon="email-fast-outline"
      title={t("We've moved, add your card")}
      subtitle={t('One link signs them in and asks for their card.')}
    >
      {toCall > 0 && (
        <Banner
          tone="warning"
          icon="phone-outline"
          message={t('{{count}} have no email or texts, and need a call.', {
            count: toCall,
            defaultValue_one:
              '{{count}} has no email or texts, and needs a call.',
          })}
        />
      )}

      <Buttons gap="sm">
        {untold > 0 && (
          <Button
            label={t('Tell {{count}} customers', {
              count: untold,
              defaultValue_one: 'Tell {{count}} customer',
            })}
            loading={isSending('untold')}
            onPress={() => send('untold', untold)}
          />
        )}
        {waiting > 0 && (
          <Button
            variant="outline"
            label={t('Ask {{count}} again', { count: waiting })}
            loading={isSending('waiting')}
            onPress={() => send('waiting', waiting)}
          />
        )}
        <Button
          variant="quiet"
          label={t('Edit the message')}
          onPress={() =>
            navigation.navigate('AutomaticMessage', { kind: 'moved_add_card' })
          }
        />
      </Buttons>
    </Card>
  );
}

export function ImportedCustomers({ route, navigation }) {
  const { t } = useTranslation();
  const { role, services } = useMe();
  const { isNarrow } = useLayout();
  const format = useFormat();
  const state = route.params?.state;
  const imported = useImported(state);
  const counts = useImportedCounts().data;

  const { untold, waiting, done } = counts ?? {};
  const total = counts && untold + waiting + done;
  const progress =
    total > 0 && t('With a card: {{done}} of {{total}}', { done, total });

  const header = (
    <>
      {!services.billing && (
        <Banner
          message={t(
            "Card payments aren't connected, so there is no card to ask for.",
          )}
        />
      )}
      {services.billing && role === 'owner' && done < total && (
        <TellCard counts={counts} />
      )}

      <Chips
        wrap
        label={t('Status')}
        options={[
          { value: undefined, label: t('All'), count: total },
          { value: 'untold', label: t('Not told'), count: untold },
          { value: 'waiting', label: t('Waiting'), count: waiting },
          { value: 'done', label: t('Has a card'), count: done },
        ]}
        value={state}
        onChange={(value) => navigation.setParams({ state: value })}
      />
    </>
  );

  return (
    <Screen
      title={t('Imported customers')}
      subtitle={progress}
      header={
        progress && <ProgressBar value={done} max={total} label={progress} />
      }
      scroll={false}
    >
      <PagedList
        label={t('Imported customers')}
        query={imported}
        header={total > 0 && header}
        renderItem={({ item }) => (
          <ListRow
            card
            lines={1}
            title={item.name}
            hint={
              item.state === 'waiting'
                ? t('Told {{time}}', { time: format.dateTime(item.toldAt) })
                : item.streetLine
            }
            leading={!isNarrow && <Avatar name={item.name} />}
            trailing={<Pill {...statusOf(item, t)} />}
            onPress={() => navigation.navigate('Customer', { id: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="account-arrow-right-outline"
            title={total > 0 ? t('Nobody here') : t('No imported customers')}
            message={t(
              'Customers from a file hear nothing from us until you say so.',
            )}
            action={
              total === 0 && {
                label: t('Import customers'),
                onPress: () => navigation.navigate('Import'),
              }
            }
          />
        }
      />
    </Screen>
  );
}
