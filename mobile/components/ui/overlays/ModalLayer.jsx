import { use, useEffect, useId } from 'react';
import { Modal, Platform } from 'react-native';

import { openLayer, useFeedback } from '../../../stores/feedback';
import {
  ClearanceContext,
  OnHeaderContext,
  RowInsetContext,
  ScreenFrameContext,
  SubmitContext,
} from '../contexts';
import { FeedbackHost } from './FeedbackHost';

/**
 * A modal that toasts and questions can still appear over. What is in it owes
 * nothing to the header, card or form that it was opened from.
 */
export function ModalLayer({
  visible = true,
  label,
  onClose,
  onDismiss,
  toastsOnTop,
  roomBelow,
  children,
}) {
  const id = useId();
  const { isFocused = true } = use(ScreenFrameContext);

  // Android takes a modal away with its screen, as when an alert opens another.
  const isShown = visible && (isFocused || Platform.OS !== 'android');

  const isCovered = useFeedback(
    ({ layers, question }) =>
      layers.includes(id) && (layers.at(-1) !== id || question !== null),
  );

  useEffect(() => (isShown ? openLayer(id) : undefined), [isShown, id]);

  // A browser stacks modals in the order of mounting, so none waits unseen.
  if (!isShown && !onDismiss) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={isShown}
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={() => onClose()}
      onDismiss={onDismiss}
    >
      <OnHeaderContext value={false}>
        <RowInsetContext value={0}>
          <ClearanceContext value={0}>
            <SubmitContext value={undefined}>{children}</SubmitContext>
          </ClearanceContext>
        </RowInsetContext>

        <FeedbackHost
          layer={id}
          toastsOnTop={toastsOnTop}
          roomBelow={roomBelow}
        />
      </OnHeaderContext>
    </Modal>
  );
}
