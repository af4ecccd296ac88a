import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { addressPointsApi } from '../../services/api/addressPoints';

/** Known addresses for a map's `dots`: all over, or `near` one `{lat, lng}`. */
export function useAddressDots(near) {
  // Rounded, so that a pin can move about without asking again.
  const around =
    near?.lat == null
      ? {}
      : { lat: near.lat.toFixed(2), lng: near.lng.toFixed(2) };

  return useQuery({
    queryKey: ['address-points', 'dots', around],
    queryFn: () => addressPointsApi.dots(around),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  }).data?.dots;
}
