const FRESH_FIX = { enableHighAccuracy: true, maximumAge: 0, timeout: 20_000 };

const locate = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, FRESH_FIX),
  );

/** Asks the browser itself, which keeps expo-location out of the public pages. */
export const currentPosition = () =>
  locate().then(
    ({ coords: { latitude: lat, longitude: lng, accuracy } }) => ({
      lat,
      lng,
      accuracy,
    }),
    () => null,
  );
