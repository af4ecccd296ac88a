import { dotted } from '@curbloop/domain/facts';
import { msg } from '@curbloop/domain/language';
import { REPORT_REASONS } from '@curbloop/domain/messaging/reports';
import { isOffice } from '@curbloop/domain/roles';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/lists';
import {
  CrewStrip,
  placeOfReport,
  REASON_LOOKS,
  ReportStatus,
  ThreadRow,
} from '../../components/messages';
import {
  Chips,
  EmptyState,
  ListRow,
  Menu,
  Segmented,
} from '../../components/ui';
import { useMe } from '../../hooks/data';
import {
  useReports,
  useTeam,
  useThreadDraft,
  useThreads,
  useUnread,
} from '../../hooks/messages';

export const INBOX_FILTERS = {
  conversations: {
    label: msg('All'),
    title: msg('No conversations yet'),
    message: msg('What customers write, in the app or by text, arrives here.'),
  },
  unread: {
    label: msg('Unread'),
    title: msg('Nothing unread'),
    message: msg('Someone in the office has read every message.'),
  },
  needsReply: {
    label: msg('Needs a reply'),
    title: msg('Nobody is waiting'),
    message: msg('Every customer has had an answer.'),
  },
};

function OpenReports({ onOpen }) {
  const { t } = useTranslation();
  const reports = useReports({ open: true });

  if (reports.length === 0) return null;

  return (
    <Menu
      title={t('{{count}} open reports', {
        count: reports.length,
        defaultValue_one: '{{count}} open report',
      })}
    >
      {reports.map((report) => (
        <ListRow
          key={report.id}
          {...REASON_LOOKS[report.reason]}
          title={t(REPORT_REASONS[report.reason].label)}
          hint={dotted(placeOfReport(report, t), report.driverName)}
          lines={2}
          onPress={() => onOpen({ threadId: report.threadId, seq: report.seq })}
        >
          {!!report.claimedBy && <ReportStatus report={report} />}
        </ListRow>
      ))}
    </Menu>
  );
}

function Thread({ thread, selected, onPress }) {
  const [draft] = useThreadDraft(thread.id);
  const person = useTeam().find(({ userId }) => userId === thread.personId);

  return (
    <ThreadRow
      thread={thread}
      draft={!selected && draft.text.trim()}
      isOnShift={person?.onShift}
      selected={selected}
      onPress={onPress}
    />
  );
}

function OfficeFilters({ filter, onFilter }) {
  const { t } = useTranslation();
  const unread = useUnread();
  const counts = { unread: unread.customers, needsReply: unread.needsReply };

  return (
    <>
      <Segmented
        label={t('Whose messages')}
        options={[
          { value: 'team', label: t('Team'), badge: unread.messages },
          {
            value: 'conversations',
            label: t('Customers'),
            badge: unread.customers,
          },
        ]}
        value={filter === 'team' ? 'team' : 'conversations'}
        onChange={onFilter}
      />

      {filter !== 'team' && (
        <Chips
          label={t('Show')}
          options={Object.entries(INBOX_FILTERS).map(([value, { label }]) => ({
            value,
            label: t(label),
            count: counts[value],
          }))}
          value={filter}
          onChange={onFilter}
        />
      )}
    </>
  );
}

export function ThreadList({ filter, onFilter, selectedId, onOpen }) {
  const { t } = useTranslation();
  const me = useMe();
  const threads = useThreads(filter);
  const others = useTeam().filter(({ id }) => id !== me.memberId);
  const inOffice = isOffice(me.role);
  const inbox = INBOX_FILTERS[filter];

  return (
    <>
      {inOffice && <OfficeFilters filter={filter} onFilter={onFilter} />}

      <PagedList
        key={filter}
        query={threads}
        label={t('Conversations')}
        header={
          !inbox && (
            <>
              <CrewStrip
                people={others}
                onPick={(memberId) => onOpen({ memberId })}
              />
              {inOffice && <OpenReports onOpen={onOpen} />}
            </>
          )
        }
        renderItem={({ item }) => (
          <Thread
            thread={item}
            selected={item.id === selectedId}
            onPress={() => onOpen({ threadId: item.id })}
          />
        )}
        empty={
          inbox && (
            <EmptyState
              icon="message-check-outline"
              title={t(inbox.title)}
              message={t(inbox.message)}
            />
          )
        }
      />
    </>
  );
}
