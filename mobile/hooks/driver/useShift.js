import {
  isForgotten,
  shiftAfter,
  signalOf,
} from '@curbloop/domain/fieldwork/shifts';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import {
  LATEST_SHIFT_KEY,
  shiftRequest,
  shiftsApi,
} from '../../services/api/shifts';
import { now } from '../../services/clock';
import {
  askForLocationAccess,
  hasLocationAccess,
} from '../../services/device/locationAccess';
import { KEEP_OFFLINE } from '../../services/queryClient';
import { confirm, toast } from '../../stores/feedback';
import { outbox } from '../../stores/outbox';
import {
  beginSharing,
  endSharing,
  endSharingIfOver,
  resendPosition,
  resumeTracking,
  useSharing,
} from '../../stores/shift';
import { useMe, useNow } from '../data';
import { usePending } from '../outbox';

async function fetchLatestShift() {
  const { shift } = await shiftsApi.latest();

  return shift && { ...shift, signal: signalOf(shift, now()) };
}

const useLatestShift = () =>
  useQuery({
    queryKey: LATEST_SHIFT_KEY,
    queryFn: fetchLatestShift,
    ...KEEP_OFFLINE,
  }).data;

function useIsSharing() {
  const { userId } = useMe();

  return useSharing(({ sharing }) => sharing?.userId === userId);
}

const record = (action, label, details) =>
  outbox.add({
    ...shiftRequest(action, { at: now().toISOString(), ...details }),
    label,
  });

/**
 * The open `shift` or null, with `start`, `end` and `shareFromHere`. Where the
 * office can't see the truck, `trouble` is `blocked` or `other_device`.
 */
export function useShift() {
  const { t } = useTranslation();
  const { userId } = useMe();
  const time = useNow();
  const latest = useLatestShift();
  const isSharing = useIsSharing();
  const isBlocked = useSharing((state) => state.isBlocked);

  const open = usePending('shift')
    .map(({ edit }) => edit)
    .reduce(shiftAfter, latest && !latest.endedAt ? latest : null);
  const shift = open && !isForgotten(open, time) ? open : null;

  const trouble = isSharing
    ? isBlocked && 'blocked'
    : ['stale', 'location_off'].includes(shift?.signal) && 'other_device';

  async function share(startedAt) {
    beginSharing(userId, startedAt);

    await askForLocationAccess();
    await resumeTracking();
  }

  async function start() {
    const { body } = await record('start', t('Start shift'), {
      locationOff: !(await hasLocationAccess()),
    });

    toast.success(t('Shift started'));

    await share(body.at);
  }

  /** Asks first, and says whether the shift has ended. */
  async function end(stopsLeft) {
    const agrees = await confirm({
      title: t('End your shift?'),
      message: stopsLeft
        ? t(
            'You have {{count}} stops left. The office will no longer see your truck.',
            {
              count: stopsLeft,
              defaultValue_one:
                'You have {{count}} stop left. The office will no longer see your truck.',
            },
          )
        : t('The office will no longer see your truck.'),
      confirmLabel: t('End shift'),
    });

    if (agrees)
      await Promise.all([endSharing(), record('end', t('End shift'))]);

    return agrees;
  }

  return {
    shift,
    trouble: shift && trouble,
    start: () => start().catch(toast.error),
    end: (stopsLeft) => end(stopsLeft).catch(toast.error),
    shareFromHere: () => share(shift.startedAt),
  };
}

/** Keeps the device's tracking in step with its shift and its permissions. */
export function useShiftUpkeep() {
  const { t } = useTranslation();
  const { id, endedAt, position } = useLatestShift() ?? {};
  const isUnseen = Boolean(id) && !endedAt && !position;
  const isSharing = useIsSharing();
  const isBlocked = useSharing((state) => state.isBlocked) && isSharing;

  const tellOffice = useEffectEvent(() =>
    record('location-off', t('Location off')).catch(toast.error),
  );

  useEffect(() => {
    if (!isSharing) return;

    endSharingIfOver({ endedAt }).then(resumeTracking);

    return focusManager.subscribe((isFocused) => isFocused && resumeTracking());
  }, [isSharing, endedAt]);

  useEffect(() => {
    if (isUnseen) resendPosition();
  }, [isUnseen]);

  useEffect(() => {
    if (isBlocked) tellOffice();
  }, [isBlocked]);
}
