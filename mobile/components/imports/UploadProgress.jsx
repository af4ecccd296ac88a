import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { ProgressBar, Row, Stack, Text } from '../ui';

export function UploadProgress({ progress: { stage, share }, workLabel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const label = stage === 'sending' ? t('Sending the file') : workLabel;

  return (
    <Stack gap="sm">
      <Row justify="between">
        <Text variant="label">{label}</Text>
        <Text tone="muted">{format.percent(share, 0)}</Text>
      </Row>
      <ProgressBar value={share} label={label} />
    </Stack>
  );
}
