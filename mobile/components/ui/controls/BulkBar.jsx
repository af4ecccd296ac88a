import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../../hooks/ui';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import { Button } from './Button';
import { IconButton } from './IconButton';

export function BulkBar({ count, onClear, actions }) {
  const { t } = useTranslation();
  const { isWide, isNarrow } = useLayout();

  return (
    <Row wrap gap="sm" justify="between">
      <Row gap="xs">
        <IconButton
          icon="close"
          label={t('Clear selection')}
          onPress={onClear}
        />

        <Text variant="strong" aria-live="polite">
          {t('{{count}} selected', {
            count,
            defaultValue_one: '{{count}} selected',
          })}
        </Text>
      </Row>

      <Row wrap gap="sm" style={[styles.actions, !isWide && styles.grow]}>
        {actions.filter(Boolean).map(({ danger, icon, ...action }) => (
          <Button
            key={action.label}
            size="small"
            variant={danger ? 'dangerOutline' : 'tinted'}
            icon={isNarrow ? undefined : icon}
            style={styles.grow}
            {...action}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flexShrink: 1 },
  grow: { flexGrow: 1 },
});
