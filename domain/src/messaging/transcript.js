/**
 * A transcript is an unbroken run of one thread's messages, oldest first:
 * `{items, revision, hasOlder, hasNewer}`. It holds every change up to its
 * `revision`, so asking the server for what came after fills any gap.
 */

function merge(items, arrivals) {
  const byId = new Map(items.map((message) => [message.id, message]));

  for (const message of arrivals) {
    const known = byId.get(message.id);

    if (!known || known.revision < message.revision) {
      byId.set(message.id, message);
    }
  }

  return [...byId.values()].sort((a, b) => a.seq - b.seq);
}

const covers = ({ items, hasOlder, hasNewer }, { seq }) =>
  (!hasOlder || seq >= items[0]?.seq) &&
  (!hasNewer || seq <= items.at(-1)?.seq);

/** Takes in all that changed after the transcript's revision. */
export const withChanges = (transcript, { items, revision }) => ({
  ...transcript,
  items: merge(
    transcript.items,
    items.filter((message) => covers(transcript, message)),
  ),
  revision: Math.max(transcript.revision, revision),
});

/** Whether a change was missed between the transcript and a live message. */
export const isBehind = (transcript, { revision }) =>
  revision > transcript.revision + 1;

/** Takes in a message from the socket, unless that would hide a gap. */
export const withLiveMessage = (transcript, message) =>
  isBehind(transcript, message)
    ? transcript
    : withChanges(transcript, { items: [message], revision: message.revision });

/**
 * Adds a page at its `hasOlder` or `hasNewer` end. The page may have been read
 * before changes that were heard meanwhile, so the older revision counts.
 */
export const withPage = (transcript, end, { items, revision, nextCursor }) => ({
  ...transcript,
  items: merge(transcript.items, items),
  revision: Math.min(transcript.revision, revision),
  [end]: Boolean(nextCursor),
});

export const latestOf = (transcript, count) => ({
  ...transcript,
  items: transcript.items.slice(-count),
  hasOlder: transcript.hasOlder || transcript.items.length > count,
});
