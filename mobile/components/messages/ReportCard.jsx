import { REPORT_REASONS } from '@curbloop/domain/messaging/reports';
import { describeStep } from '@curbloop/domain/messaging/words';
import { describeBins } from '@curbloop/domain/plans';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/data';
import { makeStyles } from '../../hooks/ui';
import { Card, Icon, ListRow, Pill, Row, Stack, Text } from '../ui';
import { REASON_LOOKS } from './looks';

export function placeOfReport({ stop, truckName }, t) {
  if (!stop) return truckName;

  return stop.sequence
    ? t('Stop {{sequence}} · {{streetLine}}', stop)
    : stop.streetLine;
}

export function ReportStatus({ report: { status, claimedBy, claimedByName } }) {
  const { t } = useTranslation();
  const isMine = claimedBy === useMe().memberId;

  const looks = {
    unsent: { tone: 'muted', label: t('Waiting to send') },
    open: { tone: 'warning', label: t('Not claimed yet') },
    claimed: {
      tone: 'info',
      label: isMine
        ? t("You're on it")
        : t('{{name}} is on it', { name: claimedByName }),
    },
    resolved: { icon: 'check', label: t('Handled') },
  };

  return <Pill {...looks[status]} />;
}

/** A report as it stands. `heading`, `children` and `controls` go around it. */
export function ReportCard({
  report,
  heading,
  onOpen,
  statusAction,
  controls,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { reason, bins, steps } = report;

  return (
    <Card gap="sm">
      {heading}

      <Stack style={styles.subject}>
        <ListRow
          {...REASON_LOOKS[reason]}
          title={t(REPORT_REASONS[reason].label)}
          hint={placeOfReport(report, t)}
          onPress={onOpen}
        />
      </Stack>

      {bins && (
        <Text variant="lead">
          {t('Found {{bins}}', { bins: describeBins(bins, t) })}
        </Text>
      )}
      {children}

      {steps.map((step, index) => (
        <Row key={index} gap="sm" align="start">
          <Icon name="check-circle" size={18} tone="brand" />
          <Text flex>
            {describeStep(step, t)}
            {!!step.by && <Text tone="muted">{` · ${step.by}`}</Text>}
          </Text>
        </Row>
      ))}

      <Row justify="between" gap="xs" wrap>
        <ReportStatus report={report} />
        {statusAction}
      </Row>

      {controls}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  subject: {
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
  },
}));
