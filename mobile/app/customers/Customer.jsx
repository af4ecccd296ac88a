import { msg } from '@curbloop/domain/language';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Standing } from '../../components/customers';
import {
  Avatar,
  Banner,
  Card,
  QueryState,
  Screen,
  Segmented,
} from '../../components/ui';
import { useCustomer } from '../../hooks/customers';
import { useFormat } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { optionsOf } from '../../utils/optionsOf';
import { BillingPanel } from '../billing/BillingPanel';
import { MessagesPanel } from '../messages/MessagesPanel';
import { CancelPlanSheet } from '../schedule/sheets/CancelPlanSheet';
import { PauseSheet } from '../schedule/sheets/PauseSheet';
import { VisitsPanel } from '../schedule/VisitsPanel';
import { CustomerActions } from './CustomerActions';
import { CustomerMenu } from './CustomerMenu';
import { BinsSheet, ContactSheet, NotesSheet } from './EditSheets';
import { HistoryPanel } from './HistoryPanel';
import { OverviewPanel } from './OverviewPanel';

const TABS = {
  overview: { label: msg('Overview'), Panel: OverviewPanel, isPersonal: true },
  visits: { label: msg('Visits'), Panel: VisitsPanel },
  billing: { label: msg('Billing'), Panel: BillingPanel },
  messages: { label: msg('Messages'), Panel: MessagesPanel, isPersonal: true },
  history: { label: msg('History'), Panel: HistoryPanel },
};

const ROOMY_TABS_FROM = 1100;

const SHEETS = {
  contact: ContactSheet,
  bins: BinsSheet,
  notes: NotesSheet,
  pause: PauseSheet,
  cancel: CancelPlanSheet,
};

function Sections({ tab, onTab, ...panel }) {
  const { t } = useTranslation();
  const { width } = useLayout();

  const { erasedAt } = panel.customer;

  const options = optionsOf(TABS, t).filter(
    ({ value }) => !(erasedAt && TABS[value].isPersonal),
  );
  const usualTab = erasedAt ? 'billing' : 'overview';
  const shown = options.some(({ value }) => value === tab) ? tab : usualTab;
  const { Panel } = TABS[shown];

  return (
    <>
      <Segmented
        dense={width < ROOMY_TABS_FROM}
        label={t('Section')}
        options={options}
        value={shown}
        onChange={onTab}
      />
      <Panel {...panel} onTab={onTab} />
    </>
  );
}

/** A customer's page, alone or as the pane beside the list. */
export function CustomerPage({ id, isPane, ...sections }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useCustomer(id);
  const [sheet, openSheet] = useState(null);

  const customer = query.data;
  const isLive = Boolean(customer) && !customer.erasedAt;
  const OpenSheet = SHEETS[sheet];

  return (
    <Screen
      title={customer?.name ?? t('Customer')}
      subtitle={customer?.address}
      leading={isPane && isLive && <Avatar name={customer.name} size={48} />}
      actions={
        isLive && (
          <>
            {isPane && <CustomerActions compact customer={customer} />}
            <CustomerMenu customer={customer} openSheet={openSheet} />
          </>
        )
      }
      header={isPane && isLive && <Standing customer={customer} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ erasedAt }) => (
          <>
            {erasedAt && (
              <Banner
                tone="info"
                message={t(
                  'This account was deleted on {{date}}. Only what the books need is kept.',
                  {
                    date: format.dateTime(erasedAt, 'full'),
                  },
                )}
              />
            )}

            {isLive && !isPane && (
              <Card gap="lg">
                <Standing customer={customer} />
                <CustomerActions customer={customer} />
              </Card>
            )}

            <Sections {...sections} customer={customer} openSheet={openSheet} />
          </>
        )}
      </QueryState>

      {OpenSheet && (
        <OpenSheet customer={customer} onClose={() => openSheet(null)} />
      )}
    </Screen>
  );
}

export function Customer({ route: { params }, navigation }) {
  return (
    <CustomerPage
      id={params.id}
      tab={params.tab}
      onTab={(tab) => navigation.setParams({ tab })}
      onOpenCustomer={(id) => navigation.push('Customer', { id })}
    />
  );
}
