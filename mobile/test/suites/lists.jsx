import { useInfiniteQuery } from '@tanstack/react-query';
import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';

import { PagedList } from '../../components/lists';
import { EmptyState, ListRow } from '../../components/ui';
import { press, renderKit } from '../support/renderKit';

function Stops({ fetchPage }) {
  const query = useInfiniteQuery({
    queryKey: ['stops'],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <ListRow title={item.id} />}
      empty={<EmptyState title="No stops" />}
    />
  );
}

test('a list that failed to load does not claim to be empty', async () => {
  const fetchPage = jest
    .fn()
    .mockRejectedValueOnce(new Error('The server is busy'))
    .mockResolvedValue({ items: [], nextCursor: null });

  await renderKit(<Stops fetchPage={fetchPage} />);

  expect(await screen.findByText('The server is busy')).toBeOnTheScreen();
  expect(screen.queryByText('No stops')).toBeNull();

  await press('Retry');
  expect(await screen.findByText('No stops')).toBeOnTheScreen();
});

test('a later page that fails keeps the rows, and can be tried again', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({ items: [{ id: '4 Elm St' }], nextCursor: 'next' })
    .mockRejectedValueOnce(new Error('The server is busy'))
    .mockResolvedValue({ items: [{ id: '6 Elm St' }], nextCursor: null });

  await renderKit(<Stops fetchPage={fetchPage} />);

  expect(await screen.findByText('The server is busy')).toBeOnTheScreen();
  expect(screen.getByText('4 Elm St')).toBeOnTheScreen();

  await press('Retry');
  expect(await screen.findByText('6 Elm St')).toBeOnTheScreen();
  expect(fetchPage).toHaveBeenLastCalledWith('next');
});

test('a row reused for a short figure puts it back beside the title', async () => {
  const row = (value) => (
    <ListRow title="Chattahoochee Estates" value={value} />
  );
  const measure = (view, width) =>
    fireEventAsync(view, 'layout', { nativeEvent: { layout: { width } } });
  const line = () =>
    screen.root.findAll(
      ({ type, props }) => type === 'View' && props.onLayout,
    )[0];

  await renderAsync(row('$1,250,000.00'));
  await measure(line(), 200);
  await measure(screen.getByText('$1,250,000.00'), 120);
  expect(line()).not.toHaveStyle({ flexDirection: 'row' });

  await screen.rerenderAsync(row('$5'));
  await measure(screen.getByText('$5'), 20);
  expect(line()).toHaveStyle({ flexDirection: 'row' });
});
