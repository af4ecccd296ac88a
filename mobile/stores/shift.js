import {
  isFixAtCurb,
  isForgotten,
  isPositionDue,
} from '@curbloop/domain/fieldwork/shifts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { i18n } from '../localization';
import { shiftsApi } from '../services/api/shifts';
import { now } from '../services/clock';
import { hasLocationAccess } from '../services/device/locationAccess';
import { tracking } from '../services/device/tracking';
import { emitRealtime } from '../services/realtime';
import { restoreSession, useSession } from './session';

/**
 * `sharing` is `{userId, startedAt}` on the device that gives a shift its
 * positions, so an owner's desk doesn't stand in for their truck.
 */
export const useSharing = create(
  persist(() => ({ sharing: null, isBlocked: false }), {
    name: 'curbloop.sharing',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

let lastFix = null;
let lastSentAt = null;

export function beginSharing(userId, startedAt) {
  lastSentAt = null;
  useSharing.setState({ sharing: { userId, startedAt }, isBlocked: false });
}

export async function endSharing() {
  lastFix = null;
  useSharing.setState({ sharing: null, isBlocked: false });

  await tracking.stop();
}

/** Follows a shift that the server, or another device, has ended. */
export async function endSharingIfOver({ endedAt }) {
  const { sharing } = useSharing.getState();

  if (sharing && endedAt >= sharing.startedAt) await endSharing();
}

/** A fix is dated by the server's clock, like everything that the app sends. */
const fixOf = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
  speed: coords.speed,
  // Android gives a parked truck the heading 0, which is north.
  heading: coords.speed > 0 ? coords.heading : null,
  at: new Date(now() - (Date.now() - timestamp)).toISOString(),
});

async function send({ lat, lng, heading, at }) {
  const position = { lat, lng, heading, at };

  // One that fails is not kept: the next is 30 seconds away, and more use.
  if (!emitRealtime('position', position)) {
    await shiftsApi
      .sendPosition(position)
      .catch((error) => endSharingIfOver({ ...error.details }));
  }
}

/** The first position is refused if it gets there before the shift's start. */
export const resendPosition = () => lastFix && send(lastFix);

/** Takes each location that the device gives, and says whether it was sent on. */
export async function reportLocation(location) {
  if (!useSharing.persist.hasHydrated()) await useSharing.persist.rehydrate();
  if (!useSession.getState().me) await restoreSession();

  const { sharing } = useSharing.getState();
  const { me } = useSession.getState();

  if (
    !sharing ||
    sharing.userId !== me?.userId ||
    isForgotten(sharing, now())
  ) {
    await endSharing();

    return false;
  }

  lastFix = fixOf(location);

  if (!isPositionDue(lastSentAt, location.timestamp)) return false;

  lastSentAt = location.timestamp;
  await send(lastFix);

  return true;
}

/** Starts or stops following the device, as its settings now allow. */
export async function resumeTracking() {
  const isAllowed = await hasLocationAccess();

  if (!useSharing.getState().sharing) return;

  useSharing.setState({ isBlocked: !isAllowed });

  if (!isAllowed) return tracking.stop();

  // Android refuses while the app is behind another. Coming back tries again.
  await tracking
    .start({
      title: i18n.t('You are on shift'),
      body: i18n.t('The office sees your truck until you end your shift.'),
      onLocation: reportLocation,
      onError: async () => (await hasLocationAccess()) || resumeTracking(),
    })
    .catch(() => {});
}

/** Where the driver is standing, if they are on shift and that is known. */
export function curbPosition() {
  if (!lastFix || !(lastFix.accuracy >= 0)) return null;
  if (!isFixAtCurb(lastFix, now())) return null;

  const { lat, lng, accuracy } = lastFix;

  return { lat, lng, accuracy };
}
