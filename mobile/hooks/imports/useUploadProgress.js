import { useState } from 'react';

import { useRealtime } from '../realtime';

/**
 * How far a file has got, as `{stage, share}`: `sending`, then `reading` as the
 * server reports. Pass `onProgress` to the upload.
 */
export function useUploadProgress(kind) {
  const [progress, setProgress] = useState({ stage: 'sending', share: 0 });

  useRealtime('import.progress', (event) => {
    if (event.kind === kind)
      setProgress({ stage: 'reading', share: event.share });
  });

  const onProgress = (share) =>
    setProgress(
      share < 1 ? { stage: 'sending', share } : { stage: 'reading', share: 0 },
    );

  return { progress, onProgress };
}
