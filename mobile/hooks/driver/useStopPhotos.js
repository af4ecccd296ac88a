import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { photoStore } from '../../services/device/photoStore';
import {
  keepPlacementPhotos,
  keptPlacementPhoto,
} from '../../services/placementPhotos';
import { useSession } from '../../stores/session';
import { useDraft } from '../data';
import { useSavedRoutes } from './useOwnRoutes';

const NONE = [];

/**
 * Photos taken at stops that aren't complete yet, as `{jobId, slot, name}`,
 * where the slot is `before` or `after`. They outlive a restart.
 */
export function useTakenPhotos() {
  const [taken, setTaken] = useDraft('stop-photos', NONE);

  const hold = (photos) => setTaken((all) => [...all, ...photos]);
  const release = (photos) =>
    setTaken((all) =>
      all.filter((each) => photos.every(({ name }) => name !== each.name)),
    );

  return {
    taken,
    hold,

    /** Leaves the files to the outbox. */
    release,

    at: (stop) => taken.filter(({ jobId }) => jobId === stop.id),

    add: async (stop, slot, photo) =>
      hold([{ jobId: stop.id, slot, name: await photoStore.keep(photo) }]),

    remove(photo) {
      release([photo]);
      photoStore.discard(photo.name);
    },
  };
}

/** The address to show for a home's photo of where its bins stand. */
export function usePlacementPhoto(photo) {
  const kept = useQuery({
    queryKey: ['placement-photos', photo?.path],
    queryFn: () => (photo ? keptPlacementPhoto(photo) : null),
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });

  return kept.isPending ? undefined : (kept.data ?? photo?.thumbnailUrl);
}

/** Keeps on the device the photos that the stops ahead need, and only those. */
export function usePhotoUpkeep() {
  const routes = useSavedRoutes().data?.routes;
  const { taken, remove } = useTakenPhotos();

  const dropStrays = useEffectEvent((stops) =>
    taken
      .filter(({ jobId }) => stops.every(({ id }) => id !== jobId))
      .forEach(remove),
  );

  useEffect(() => {
    if (!routes) return;

    const ahead = routes
      .flatMap(({ stops }) => stops)
      .filter(({ status }) => status !== 'done');

    keepPlacementPhotos(ahead.flatMap((stop) => stop.placementPhoto ?? []));
    dropStrays(ahead);
  }, [routes]);

  useEffect(
    () => useSession.subscribe(({ me }) => me || keepPlacementPhotos(NONE)),
    [],
  );
}
