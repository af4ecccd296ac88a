import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * For an action that opens or closes another sheet, which iOS can't do until
 * this one has gone. Close this one, and give it `onDismiss`.
 */
export function useAfterClosing() {
  const [waiting, setWaiting] = useState(null);

  function afterClosing(action) {
    if (Platform.OS === 'ios') setWaiting({ action });
    else action();
  }

  function runWaiting() {
    setWaiting(null);
    waiting.action();
  }

  return { afterClosing, onDismiss: waiting ? runWaiting : undefined };
}
