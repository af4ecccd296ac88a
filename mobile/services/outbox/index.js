import { newId } from '../../utils/newId';
import { ApiError } from '../api/apiError';
import { now } from '../clock';
import { photoStore } from '../device/photoStore';
import { catchUp, refetchResources } from '../queryClient';
import { createBackoff } from './backoff';
import { deliverStep } from './deliver';
import { outboxStorage } from './storage';

const DEFAULTS = { method: 'POST', body: {}, photos: [], refetch: [] };

const isFinal = (error) => !(error instanceof ApiError) || error.isRefusal;

/**
 * One user's saved queue of requests. An item is `waiting` until the server
 * takes it, then `sent` until the cache has caught up, and then it is gone.
 * One that the server turns down stays, `refused`, for its owner to decide.
 */
export async function openOutbox(userId, onChange) {
  const storage = outboxStorage(userId);
  const backoff = createBackoff(run);
  const settling = new Set();
  const unsaved = new Set();
  const holds = new Map();

  let items = await storage.load();
  let isOpen = true;
  let isSending = false;

  const find = (id) => items.find((item) => item.id === id);

  function show(next) {
    items = next;

    if (isOpen) onChange(items);
  }

  function update(item, changes) {
    const next = { ...item, ...changes };

    show(items.map((each) => (each.id === item.id ? next : each)));

    return storage.save(next);
  }

  async function remove(item) {
    show(items.filter(({ id }) => id !== item.id));
    backoff.forget(item.id);

    await storage.remove(item);
    await Promise.all(item.photos.map(({ name }) => photoStore.discard(name)));
  }

  /** The oldest item that is first in its lane and not resting. */
  function nextToSend() {
    const heldLanes = new Set();

    return items.find(({ id, lane, status }) => {
      if (status !== 'waiting') return false;
      if (backoff.isResting(id) || unsaved.has(id) || holds.has(id))
        heldLanes.add(lane);

      return !heldLanes.has(lane);
    });
  }

  function failed(item, error) {
    if (!isFinal(error)) {
      backoff.rest(item.id);

      return { failures: item.failures + 1 };
    }

    refetchResources(item.refetch);

    return {
      status: 'refused',
      error: { code: error.code, message: error.message },
    };
  }

  async function sendAll() {
    isSending = true;

    try {
      for (let item; isOpen && (item = nextToSend());) {
        const changes = await deliverStep(item).catch((error) =>
          failed(item, error),
        );

        // Once closed, the saved item belongs to the next outbox to open it.
        if (!isOpen) return;

        await update(item, changes);
        settleAll();
      }
    } finally {
      isSending = false;
    }
  }

  async function settle(item) {
    settling.add(item.id);
    await catchUp(item.refetch).then(
      () => remove(item),
      () => backoff.rest(item.id),
    );
    settling.delete(item.id);
  }

  function settleAll() {
    items
      .filter(({ status }) => status === 'sent')
      .filter(({ id }) => !settling.has(id) && !backoff.isResting(id))
      .forEach(settle);
  }

  function run() {
    if (!isOpen) return;
    if (!isSending) sendAll();

    settleAll();
  }

  /** Ends an item's hold, and says whether it had one. */
  function release(id) {
    clearTimeout(holds.get(id));

    return holds.delete(id);
  }

  const releaseAll = () => [...holds.keys()].forEach(release);

  /**
   * Shows the item at once, and resolves when it is saved on the device. It is
   * not sent for `holdMs`, during which it can be taken back.
   */
  async function add({ holdMs, ...request }) {
    const item = {
      id: newId(),
      ...DEFAULTS,
      ...request,
      status: 'waiting',
      failures: 0,
      createdAt: now().toISOString(),
      position: (items.at(-1)?.position ?? 0) + 1,
    };

    if (find(item.id)) return find(item.id);

    unsaved.add(item.id);
    show([...items, item]);

    try {
      await storage.save(item);

      if (holdMs) {
        const send = () => release(item.id) && run();

        holds.set(item.id, setTimeout(send, holdMs));
      }
    } catch (error) {
      show(items.filter(({ id }) => id !== item.id));

      throw error;
    } finally {
      unsaved.delete(item.id);
      run();
    }

    return item;
  }

  show(items);
  run();

  return {
    add,
    discard: (id) => remove(find(id)),

    /** Says whether the item was still held. Its photos stay, for the caller. */
    async takeBack(id) {
      if (!release(id)) return false;

      await remove({ id, photos: [] });
      run();

      return true;
    },

    endHolds() {
      releaseAll();
      run();
    },

    async retry(id) {
      await update(find(id), {
        status: 'waiting',
        failures: 0,
        error: undefined,
      });
      run();
    },

    /** Tries everything now, as when the connection has come back. */
    wake() {
      backoff.clear();
      run();
    },

    close() {
      isOpen = false;
      releaseAll();
      backoff.clear();
    },
  };
}
