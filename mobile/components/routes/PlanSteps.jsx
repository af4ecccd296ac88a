import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../ui';

/** The three buttons of planning. The one to press next is filled. */
export function PlanSteps({ steps, next, compact }) {
  const { t } = useTranslation();

  const labels = {
    assign: t('Auto-assign'),
    optimize: t('Optimize'),
    publish: t('Publish'),
  };

  return (
    <Row gap="sm">
      {Object.entries(labels).map(([name, label]) => (
        <Button
          key={name}
          label={label}
          variant={name === next ? 'filled' : 'outline'}
          size={compact ? 'small' : 'regular'}
          style={compact && styles.compact}
          {...steps[name]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  compact: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
});
