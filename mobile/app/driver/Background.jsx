import { useMe } from '../../hooks/data';
import { usePhotoUpkeep, useShiftUpkeep } from '../../hooks/driver';

function Upkeep() {
  usePhotoUpkeep();
  useShiftUpkeep();

  return null;
}

/** Readies a route for working offline as soon as it is published. */
export function Background() {
  return useMe().memberId ? <Upkeep /> : null;
}
