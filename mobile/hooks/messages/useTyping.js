import { useEffect, useRef, useState } from 'react';

import { emitRealtime } from '../../services/realtime';
import { useMe } from '../data';
import { useRealtime } from '../realtime';

const SAID_EVERY_MS = 3000;
const SHOWN_FOR_MS = 5000;

/** The names of those who are typing in a thread. */
export function useTypists(threadId) {
  const me = useMe();
  const [typists, setTypists] = useState([]);

  const without = (userId) => (all) =>
    all.filter((typist) => typist.userId !== userId);

  useRealtime('typing', ({ userId, name, ...typing }) => {
    if (typing.threadId !== threadId || userId === me.userId) return;

    const typist = { userId, name, until: Date.now() + SHOWN_FOR_MS };

    setTypists((all) => [...without(userId)(all), typist]);
  });

  useRealtime('message.new', (message) => {
    if (message.threadId === threadId) setTypists(without(message.senderId));
  });

  const [oldest] = typists;

  useEffect(() => {
    if (!oldest) return undefined;

    const timer = setTimeout(
      () => setTypists((all) => all.filter((typist) => typist !== oldest)),
      oldest.until - Date.now(),
    );

    return () => clearTimeout(timer);
  }, [oldest]);

  return typists.map(({ name }) => name);
}

/** A function to call at each keystroke. */
export function useSayTyping(threadId) {
  const saidAt = useRef(0);

  return () => {
    if (Date.now() - saidAt.current < SAID_EVERY_MS) return;

    saidAt.current = Date.now();
    emitRealtime('typing', { threadId });
  };
}
