import { isFinished } from '@curbloop/domain/routing/stops';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../ui';
import { useAutoAssign, useOptimize, usePublish } from './useRoutes';

export const hasStopsLeft = ({ stops }) => !stops.every(isFinished);

export const canPublish = (route) =>
  route.status === 'draft' && hasStopsLeft(route);

function nextStep(unrouted = [], routes) {
  if (unrouted.length > 0) return 'assign';
  if (routes.some((route) => route.needsReoptimize)) return 'optimize';

  return routes.some(canPublish) ? 'publish' : null;
}

/** The three steps of planning, for a whole day or for some of its routes. */
export function usePlanner(day) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const assigning = useAutoAssign();
  const optimizing = useOptimize();
  const publishing = usePublish();

  const open = day?.routes.filter(hasStopsLeft) ?? [];
  const drafts = open.filter(canPublish);
  const isBusy = [assigning, optimizing, publishing].some(
    (action) => action.isPending,
  );

  async function optimize(routes) {
    const arranged = routes.filter((route) => route.orderedBy === 'hand');
    const isWanted =
      arranged.length === 0 ||
      (await confirm({
        title: t('Replace the order set by hand?'),
        message: t(
          'Someone arranged the stops of {{trucks}}. Optimizing puts them in the shortest order instead.',
          {
            trucks: arranged.map((route) => route.truckName).join(', '),
          },
        ),
        confirmLabel: t('Optimize'),
      }));

    if (isWanted) optimizing.mutate(routes);
  }

  const step = (action, isPossible, onPress) => ({
    onPress,
    loading: action.isPending,
    disabled: !isPossible || isBusy,
  });

  return {
    optimize,
    publish: publishing.mutate,
    next: nextStep(day?.unrouted, open),
    steps: {
      assign: step(assigning, open.length > 0 || day?.unrouted.length > 0, () =>
        assigning.mutate({ date: day.date }),
      ),
      optimize: step(optimizing, open.length > 0, () => optimize(open)),
      publish: step(publishing, drafts.length > 0, () =>
        publishing.mutate(drafts),
      ),
    },
  };
}
