import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { makeStyles } from '../../../hooks/ui';
import { haptics } from '../../../services/device/haptics';
import { dismissToast } from '../../../stores/feedback';
import { Button } from '../controls/Button';
import { IconDisc } from '../display/IconDisc';
import { Text } from '../display/Text';
import { Entrance } from './Entrance';

const SHORT_MS = 4000;
const LONG_MS = 6000;

const ICONS = {
  success: 'check-bold',
  error: 'exclamation-thick',
  info: 'information-variant',
};

export function Toast({ id, tone, message, action, durationMs }) {
  const styles = useStyles();
  const lifeMs =
    durationMs ?? (action || tone === 'error' ? LONG_MS : SHORT_MS);

  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), lifeMs);

    return () => clearTimeout(timer);
  }, [id, lifeMs]);

  useEffect(() => {
    if (tone === 'success') haptics.done();
    if (tone === 'error') haptics.refused();

    // iOS has no live regions.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);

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
