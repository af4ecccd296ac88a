import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '../../../hooks/ui';
import { useFeedback } from '../../../stores/feedback';
import { space } from '../../../styles';
import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

// Toasts stay above the row of buttons that often ends a page or a sheet.
const BUTTON_ROOM = 76;

/** The root has one host and each modal layer another. Only the top one draws. */
export function FeedbackHost({
  layer,
  toastsOnTop,
  roomBelow = 0,
  bottomInset = 0,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toasts, question, layers, footerHeight } = useFeedback();

  if (layers.at(-1) !== layer) return null;

  const covered = Math.max(
    bottomInset,
    insets.bottom + roomBelow + BUTTON_ROOM,
    layer ? 0 : footerHeight,
  );

  const edge = toastsOnTop
    ? { top: insets.top + space.lg }
    : { bottom: covered + space.lg };

  return (
    <>
      <View aria-live="polite" style={[styles.toasts, edge]}>
        {toasts.map((toast) => (
          <Toast key={toast.id} {...toast} />
        ))}
      </View>

      {question && <ConfirmDialog {...question} />}
    </>
  );
}

const useStyles = makeStyles(() => ({
  toasts: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.sm,
    // In a browser, clicks reach the page everywhere but on a toast's action.
    pointerEvents: Platform.OS === 'web' ? 'none' : 'box-none',
  },
}));
