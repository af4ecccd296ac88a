import { DELIVERY_REASONS } from '@curbloop/domain/notices/deliveries';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeStep, OUTCOME_LOOKS } from '../../../components/campaigns';
import { ShowMore } from '../../../components/lists';
import {
  Avatar,
  Chips,
  EmptyState,
  ListRow,
  Menu,
  Pill,
  QueryState,
  Sheet,
} from '../../../components/ui';
import { useStepMessages } from '../../../hooks/campaigns';
import { useFormat } from '../../../hooks/data';
import { optionsOf } from '../../../utils/optionsOf';

/** Who got a step, and why the others didn't. */
export function OutcomesSheet({ campaignId, step, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [status, setStatus] = useState();
  const messages = useStepMessages(campaignId, step, status);

  const statuses = optionsOf(OUTCOME_LOOKS, t)
    .map((option) => ({ ...option, count: step.counts[option.value] }))
    .filter(({ value, count }) => count > 0 || value === status);

  function openCustomer(id) {
    onClose();
    navigation.navigate('Customer', { id });
  }

  const rowOf = ({ id, customerId, name, reason, at, status: outcome }) => (
    <ListRow
      key={id}
      leading={<Avatar name={name} />}
      title={name}
      hint={reason ? t(DELIVERY_REASONS[reason]) : format.dateTime(at)}
      trailing={
        <Pill
          label={t(OUTCOME_LOOKS[outcome].label)}
          tone={OUTCOME_LOOKS[outcome].tone}
        />
      }
      onPress={() => openCustomer(customerId)}
    />
  );

  return (
    <Sheet title={describeStep(step, t)} onClose={onClose}>
      {statuses.length > 1 && (
        <Chips
          label={t('Status')}
          options={[{ value: undefined, label: t('All') }, ...statuses]}
          value={status}
          onChange={setStatus}
          wrap
        />
      )}

      <QueryState query={messages} compact>
        {() =>
          messages.items.length > 0 ? (
            <Menu plain>{messages.items.map(rowOf)}</Menu>
          ) : (
            <EmptyState
              compact
              icon="email-outline"
              title={t('Nobody yet')}
              message={t('People show here as they come to this step.')}
            />
          )
        }
      </QueryState>

      <ShowMore query={messages} />
    </Sheet>
  );
}
