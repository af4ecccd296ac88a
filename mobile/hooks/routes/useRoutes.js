import { msg } from '@curbloop/domain/language';
import { placeStops } from '@curbloop/domain/routing/stops';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { routesApi } from '../../services/api/routes';
import { useAction, useFormat } from '../data';
import { useToast } from '../ui';

const refetch = ['routes'];

/** A tenth of a mile is the least that a distance shows. */
const SMALLEST_SAVING_M = 81;

const dayKey = (date) => ['routes', 'day', date];

const forEachRoute = (send) => (routes) =>
  Promise.all(routes.map(({ id }) => send(id)));

export const useRouteDay = (date) =>
  useQuery({ queryKey: dayKey(date), queryFn: () => routesApi.day(date) });

export function useAutoAssign() {
  const { t } = useTranslation();
  const toast = useToast();

  return useAction(routesApi.autoAssign, {
    refetch,
    onSuccess: ({ message }) => message && toast.error(message),
    done: ({ message }) => !message && t('Every stop has a truck'),
  });
}

export function useOptimize() {
  const { t } = useTranslation();
  const format = useFormat();

  function explain(error) {
    if (error.isRefusal) throw error;

    throw new Error(
      error.isOffline
        ? t('Optimizing needs a connection. Try again later.')
        : t("We couldn't optimize just now. Try again later."),
    );
  }

  return useAction(
    forEachRoute((id) => routesApi.optimize(id).catch(explain)),
    {
      refetch,
      done(results) {
        const savedM = results.reduce((sum, { savedM }) => sum + savedM, 0);

        return savedM < SMALLEST_SAVING_M
          ? t('Optimized. No shorter order was found.')
          : t('Optimized, saving about {{distance}}', {
              distance: format.miles(savedM),
            });
      },
    },
  );
}

export function usePublish() {
  const { t } = useTranslation();

  return useAction(forEachRoute(routesApi.publish), {
    refetch,
    done: (routes) =>
      t('Published to {{count}} drivers', {
        count: routes.length,
        name: routes[0].driverName,
        defaultValue_one: 'Published to {{name}}',
      }),
  });
}

export function useMoveStops() {
  const { t } = useTranslation();

  return useAction(routesApi.moveStops, {
    refetch,
    done: (_, { jobIds }) =>
      t('{{count}} stops moved', {
        count: jobIds.length,
        defaultValue_one: 'Stop moved',
      }),
  });
}

/** Takes `{route, stop, sequence}`. The list shows the new order at once. */
export function useReorder() {
  const queryClient = useQueryClient();

  const send = ({ route, stop, sequence }) =>
    routesApi.moveStops({ jobIds: [stop.id], routeId: route.id, sequence });

  async function show(route, stops) {
    const queryKey = dayKey(route.date);

    await queryClient.cancelQueries({ queryKey });

    queryClient.setQueryData(queryKey, (day) => ({
      ...day,
      routes: day.routes.map((other) =>
        other.id === route.id ? { ...other, stops } : other,
      ),
    }));
  }

  return useAction(send, {
    refetch,
    onMutate: ({ route, stop, sequence }) =>
      show(route, placeStops(route.stops, [stop], sequence)),
    onError: (_, { route }) => show(route, route.stops),
  });
}

export function useHandOver() {
  const { t } = useTranslation();

  return useAction(routesApi.handOver, {
    refetch,
    done: (route) => t('Handed to {{name}}', { name: route.driverName }),
  });
}

export const useChangeRouteSettings = () =>
  useAction(routesApi.changeSettings, { refetch, done: msg('Saved') });
