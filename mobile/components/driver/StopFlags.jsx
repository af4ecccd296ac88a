import { JOB_KINDS } from '@curbloop/domain/schedule/jobs';
import { useTranslation } from 'react-i18next';

import { Pill, Row } from '../ui';

/** Marks a visit that is not one of the usual. */
export function VisitBadge({ stop: { isFirst, kind } }) {
  const { t } = useTranslation();

  if (!isFirst && kind === 'regular') return null;

  return (
    <Pill tone="info" label={isFirst ? t('First visit') : t(JOB_KINDS[kind])} />
  );
}

/** What to know before leaving the cab. */
export function Cautions({ stop: { gateCode, hasDog } }) {
  const { t } = useTranslation();

  if (!gateCode && !hasDog) return null;

  return (
    <Row gap="sm" wrap>
      {!!gateCode && (
        <Pill
          tone="warning"
          icon="dialpad"
          label={t('Gate {{code}}', { code: gateCode })}
        />
      )}
      {hasDog && (
        <Pill tone="warning" icon="dog-side" label={t('Dog in yard')} />
      )}
    </Row>
  );
}
