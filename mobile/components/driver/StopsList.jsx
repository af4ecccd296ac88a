import { useCallback, useMemo } from 'react';

import { PagedList } from '../lists';
import { DriverStopRow } from './DriverStopRow';

/** Draws only the rows in view, so a long route answers a tap like a short one. */
export function StopsList({ stops, selectedId, onOpen, onRefresh, ...list }) {
  const data = useMemo(() => ({ pages: [{ items: stops }] }), [stops]);

  const renderItem = useCallback(
    ({ item }) => (
      <DriverStopRow
        stop={item}
        selected={item.id === selectedId}
        onOpen={onOpen}
      />
    ),
    [selectedId, onOpen],
  );

  return (
    <PagedList
      {...list}
      query={{ data, refetch: onRefresh }}
      renderItem={renderItem}
    />
  );
}
