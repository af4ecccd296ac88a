export const presentPosition = (shift) =>
  shift.seenAt
    ? {
        companyId: shift.companyId,
        driverId: shift.driverId,
        lat: shift.lat,
        lng: shift.lng,
        heading: shift.heading,
        at: shift.seenAt,
      }
    : null;

export const presentShift = (shift) =>
  shift && {
    id: shift.id,
    companyId: shift.companyId,
    driverId: shift.driverId,
    startedAt: shift.startedAt,
    endedAt: shift.endedAt,
    locationOff: shift.locationOff,
    position: presentPosition(shift),
  };
