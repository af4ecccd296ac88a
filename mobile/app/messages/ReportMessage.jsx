import { dotted } from '@curbloop/domain/facts';
import { REPORT_REASONS } from '@curbloop/domain/messaging/reports';
import { isOffice } from '@curbloop/domain/roles';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ACTION_LOOKS,
  MessagePhoto,
  MessageText,
  placeOfReport,
  ReportCard,
  useWords,
} from '../../components/messages';
import { ActionSheet, Button, Row, Text } from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import { useReportAction } from '../../hooks/messages';
import { ANSWER_SHEETS } from './sheets/AnswerSheets';

const labelOf = (action, { jobId }, t) =>
  action === 'message' && !jobId
    ? t('Message the route')
    : t(ACTION_LOOKS[action].label);

/** Starts an answer: at once, or in the sheet that `openSheet` opens. */
function useAnswer(message, openSheet) {
  const act = useReportAction();

  return {
    busyWith: act.isPending && act.variables.action,
    start: (action) =>
      action in ANSWER_SHEETS
        ? openSheet('answer', message, { action })
        : act.mutate({ id: message.id, action }),
  };
}

export function AnswerSheet({ message, action, visible, onClose }) {
  const { t } = useTranslation();
  const act = useReportAction();
  const { id, details: report } = message;
  const Sheet = ANSWER_SHEETS[action];

  function choose(input) {
    onClose();
    act.mutate({ id, action, ...input });
  }

  const sheet = {
    title: labelOf(action, report, t),
    subtitle: dotted(report.stop?.name, placeOfReport(report, t)),
    onSubmit: (input) => act.mutateAsync({ id, action, ...input }),
    onClose,
  };

  return visible && <Sheet report={report} sheet={sheet} onChoose={choose} />;
}

export function AllAnswersSheet({ message, openSheet, visible, onClose }) {
  const { t } = useTranslation();
  const answer = useAnswer(message, openSheet);
  const report = message.details;

  return (
    <ActionSheet
      visible={visible}
      onClose={onClose}
      title={t(REPORT_REASONS[report.reason].label)}
      subtitle={placeOfReport(report, t)}
      actions={Object.entries(ACTION_LOOKS).map(
        ([action, { icon, label }]) => ({
          icon,
          label: t(label),
          onPress: () => answer.start(action),
        }),
      )}
    />
  );
}

/** A report's live card in a thread, where the office claims and answers it. */
export function ReportMessage({ message, openSheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useWords();
  const navigation = useNavigation();
  const me = useMe();
  const answer = useAnswer(message, openSheet);

  const report = message.details;
  const { status, claimedBy, jobId, date } = report;
  const isOpenToMe = isOffice(me.role) && status !== 'resolved';
  const canAnswer =
    isOpenToMe && [me.memberId, null].includes(claimedBy ?? null);
  const canClaimOrRelease = canAnswer || (isOpenToMe && me.role === 'owner');

  const button = (action, props) => (
    <Button
      key={action}
      size="small"
      loading={answer.busyWith === action}
      onPress={() => answer.start(action)}
      {...props}
    />
  );

  const openSubject = () =>
    jobId
      ? navigation.navigate('Visit', { id: jobId })
      : navigation.navigate('Routes', { date });

  return (
    <ReportCard
      report={report}
      onOpen={isOffice(me.role) && date ? openSubject : undefined}
      heading={
        <Row>
          <Text flex variant="tag" tone="brand" numberOfLines={1}>
            {words.senderOf(message)}
          </Text>
          <Text variant="caption" tone="muted">
            {format.time(message.sentAt)}
          </Text>
        </Row>
      }
      statusAction={
        <Row gap="none">
          {canClaimOrRelease &&
            button(claimedBy ? 'release' : 'claim', {
              variant: 'quiet',
              label: claimedBy ? t('Release') : t('Claim'),
            })}
          {canAnswer && !!jobId && (
            <Button
              size="small"
              variant="quiet"
              label={t('More')}
              aria-label={t('More answers')}
              onPress={() => openSheet('answers', message)}
            />
          )}
        </Row>
      }
      controls={
        canAnswer && (
          <Row gap="sm" align="stretch">
            {REPORT_REASONS[report.reason].actions.map((action, index) =>
              button(action, {
                flex: true,
                variant: index === 0 ? 'filled' : 'outline',
                label: labelOf(action, report, t),
              }),
            )}
          </Row>
        )
      }
    >
      <MessagePhoto message={message} />
      <MessageText text={message.text} />
    </ReportCard>
  );
}
