import { useTranslation } from 'react-i18next';

import { ProgressBar, Row, Stack, Text } from '../../components/ui';
import { useShift } from '../../hooks/driver';
import { useLayout } from '../../hooks/ui';
import { ShiftButton } from './ShiftButton';

const TIGHT_BUTTON = { icon: undefined, style: { paddingHorizontal: 10 } };

function Progress({ total, left }) {
  const { t } = useTranslation();
  const finished = total - left;

  return (
    <Stack flex gap="sm">
      <Row justify="between" align="baseline" gap="sm" wrap>
        <Text variant="title">{`${finished} / ${total}`}</Text>
        {left > 0 && (
          <Text tone="muted">{t('{{number}} left', { number: left })}</Text>
        )}
      </Row>

      <ProgressBar
        value={finished}
        max={total}
        label={t('{{finished}} of {{total}} finished', { finished, total })}
      />
    </Stack>
  );
}

/** The route's progress, beside the button that starts or ends the shift. */
export function TodayHeader({ day }) {
  const { t } = useTranslation();
  const { shift } = useShift();
  const { isNarrow } = useLayout();

  // A finished route's summary has End shift itself.
  const isEnding = shift && day.route && day.progress.left === 0;

  return (
    <Row gap="lg">
      {day.route ? (
        <Progress {...day.progress} />
      ) : (
        <Text flex tone="muted">
          {t('Location is shared only on shift.')}
        </Text>
      )}

      {!isEnding && (
        <ShiftButton
          day={day}
          variant={shift ? 'tinted' : 'filled'}
          {...(isNarrow && TIGHT_BUTTON)}
        />
      )}
    </Row>
  );
}
