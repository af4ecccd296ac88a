import { useTranslation } from 'react-i18next';

import { stopRequest } from '../../services/api/ownRoutes';
import { photoStore } from '../../services/device/photoStore';
import { toast } from '../../stores/feedback';
import { outbox } from '../../stores/outbox';
import { curbPosition } from '../../stores/shift';
import { useTakenPhotos } from './useStopPhotos';

const UNDO_MS = 5000;

/** The change waits a little longer than its toast, for a tap at the last moment. */
const HOLD_MS = UNDO_MS + 500;

const PHOTO_FIELDS = { before: 'beforePhotoPaths', after: 'photoPaths' };

/** What a driver does at a stop. None of it waits for the network. */
export function useStopActions(stop) {
  const { t } = useTranslation();
  const takenPhotos = useTakenPhotos();
  const address = stop.streetLine;

  // Once sent, a change has charged a card or written to the customer. So Undo
  // takes it out of the outbox before it goes.
  async function addUndoable(request, done, onUndone) {
    const { id } = await outbox.add({ ...request, holdMs: HOLD_MS });

    async function undo() {
      if (await outbox.takeBack(id)) onUndone?.();
      else toast.error(t("It's too late to undo that. Ask the office."));
    }

    toast.success(done, {
      action: { label: t('Undo'), onPress: undo },
      durationMs: UNDO_MS,
    });
  }

  async function start() {
    if (stop.status === 'in_progress') return;

    await outbox.add({
      ...stopRequest(stop.id, 'start'),
      label: t('Start {{address}}', { address }),
    });
  }

  async function complete() {
    const photos = takenPhotos.at(stop);
    const putBack = () => takenPhotos.hold(photos);

    const request = {
      ...stopRequest(stop.id, 'complete', {
        photoPaths: [],
        beforePhotoPaths: [],
        position: curbPosition(),
      }),
      label: t('Complete {{address}}', { address }),
      photos: photos.map(({ name, slot }) => ({
        name,
        slot,
        field: PHOTO_FIELDS[slot],
      })),
    };

    takenPhotos.release(photos);

    try {
      await addUndoable(
        request,
        t('{{address}} is done', { address }),
        putBack,
      );
    } catch (error) {
      putBack();
      toast.error(error);
    }
  }

  async function skip({ photo, ...details }) {
    const name = photo && (await photoStore.keep(photo));

    await addUndoable(
      {
        ...stopRequest(stop.id, 'skip', { ...details, photoPaths: [] }),
        label: t('Skip {{address}}', { address }),
        photos: name ? [{ name, field: 'photoPaths' }] : [],
      },
      t('{{address}} was skipped', { address }),
      () => name && photoStore.discard(name),
    );
  }

  const comeBack = () =>
    addUndoable(
      {
        ...stopRequest(stop.id, 'come-back'),
        label: t('Come back to {{address}}', { address }),
      },
      t('{{address}} is now your last stop', { address }),
    );

  return {
    complete,
    skip,
    start: () => start().catch(toast.error),
    comeBack: () => comeBack().catch(toast.error),
  };
}
