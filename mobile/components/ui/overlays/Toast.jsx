import { useEffect } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../../../hooks/ui';
import { dismissToast } from '../../../stores/feedback';
import { Button } from '../controls/Button';
import { IconDisc } from '../display/IconDisc';
import { Text } from '../display/Text';
import { Entrance } from './Entrance';

const ICONS = {
  success: 'check-bold',
  error: 'exclamation-thick',
  info: 'information-variant',
};

export function Toast({ id, tone, message, action, endsAt }) {
  const styles = useStyles();

  // It is mounted afresh whenever a sheet opens or closes.
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), endsAt - Date.now());

    return () => clearTimeout(timer);
  }, [id, endsAt]);

  function act() {
    dismissToast(id);
    action.onPress();
  }

  return (
    <Entrance distance={16} style={styles.place}>
      <View role={tone === 'error' ? 'alert' : 'status'} style={styles.toast}>
        <IconDisc icon={ICONS[tone]} tone={tone} size={28} solid />
        <Text variant="label" flex>
          {message}
        </Text>

        {action && (
          <View style={styles.action}>
            <Button
              variant="quiet"
              size="small"
              label={action.label}
              onPress={act}
            />
          </View>
        )}
      </View>
    </Entrance>
  );
}

const useStyles = makeStyles(({ colors, isDark, space, radius, shadow }) => ({
  place: { width: '100%', maxWidth: 440 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: isDark ? colors.fill : colors.card,
    ...shadow.raised,
  },
  action: { marginVertical: -space.sm, pointerEvents: 'auto' },
}));
