import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../hooks/ui';
import { OnHeaderContext } from '../contexts';
import { useInk } from './useInk';

export function ProgressBar({ value, max = 1, label, color }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ink = useInk('brand');
  const track = use(OnHeaderContext) ? colors.onHeaderFill : colors.border;

  const share = max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;
  const percent = Math.round(share * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('Progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: track }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: color ?? ink },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4, overflow: 'hidden' },
});
