import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';

import { automaticMessagesApi } from '../../services/api/automaticMessages';
import { useAction } from '../data';

const refetch = ['automatic-messages'];

export const useAutomaticMessages = () =>
  useQuery({
    queryKey: ['automatic-messages'],
    queryFn: automaticMessagesApi.list,
  });

/** The props of a message's switch, which moves before the server answers. */
export function useMessageSwitch({ kind, enabled }) {
  const change = useAction(automaticMessagesApi.setEnabled, { refetch });

  return {
    value: change.isPending ? change.variables.enabled : enabled,
    onChange: (value) => change.mutate({ kind, enabled: value }),
  };
}

export const useRewordMessage = () =>
  useAction(automaticMessagesApi.reword, {
    refetch,
    done: msg('Message saved'),
  });

export const useRestoreMessage = () =>
  useAction(automaticMessagesApi.restore, {
    refetch,
    done: msg('Standard wording restored'),
  });
