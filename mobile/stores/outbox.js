import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { openOutbox } from '../services/outbox';

export const useOutbox = create(() => ({ items: [] }));

let opening = null;

/** Replays this user's saved items, and takes new ones. Returns a stop. */
export function startOutbox(userId) {
  const started = openOutbox(userId, (items) => {
    if (opening === started) useOutbox.setState({ items });
  });

  const wakeIf = async (isBack) => isBack && (await started).wake();
  const stops = [
    onlineManager.subscribe(wakeIf),
    focusManager.subscribe(wakeIf),
    // Timers stop behind another app, and no one there can press Undo.
    focusManager.subscribe(
      async (isFocused) => isFocused || (await started).endHolds(),
    ),
  ];

  opening = started;

  return () => {
    opening = null;
    stops.forEach((stop) => stop());
    started.then((outbox) => outbox.close());
    useOutbox.setState({ items: [] });
  };
}

export const outbox = {
  add: async (request) => (await opening).add(request),
  takeBack: async (id) => (await opening).takeBack(id),
  retry: async (id) => (await opening).retry(id),
  discard: async (id) => (await opening).discard(id),
  sendNow: async () => (await opening).wake(),
};
