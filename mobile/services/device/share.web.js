export const canShare = () => Boolean(navigator.share);

export async function shareLink({ message, url }) {
  try {
    await navigator.share({ text: message, url });
  } catch (error) {
    const wasClosed = error.name === 'AbortError';

    if (!wasClosed) throw error;
  }
}
