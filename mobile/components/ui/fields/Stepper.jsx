import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../../hooks/ui';
import { IconButton } from '../controls/IconButton';
import { IconDisc } from '../display/IconDisc';
import { Text } from '../display/Text';
import { Titles } from '../display/Titles';
import { Row } from '../layout/Stack';
import { Field } from './Field';
import { formField } from './formField';

export const Stepper = formField(function Stepper({
  label,
  hint,
  error,
  value,
  onChange,
  min = 0,
  max = 99,
  icon,
  tone,
  disabled,
}) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const count = value ?? min;

  return (
    <Field error={error}>
      <Row role="group" aria-label={label}>
        {icon && !isNarrow && <IconDisc icon={icon} tone={tone} />}
        <Titles title={label} hint={hint} />

        <Row gap="none">
          <IconButton
            icon="minus"
            variant="tinted"
            square
            label={t('Fewer: {{label}}', { label })}
            disabled={disabled || count <= min}
            onPress={() => onChange(count - 1)}
          />

          <Text
            variant="strong"
            align="center"
            aria-live="polite"
            style={styles.count}
          >
            {count}
          </Text>

          <IconButton
            icon="plus"
            variant="tinted"
            square
            label={t('More: {{label}}', { label })}
            disabled={disabled || count >= max}
            onPress={() => onChange(count + 1)}
          />
        </Row>
      </Row>
    </Field>
  );
});

const styles = StyleSheet.create({
  count: { minWidth: 40 },
});
