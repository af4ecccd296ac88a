import { msg } from '@curbloop/domain/language';
import { CUSTOMER, TEAM } from '@curbloop/domain/roles';

import { useLiveMessages, useMessagesBadge } from '../../hooks/messages';
import { Conversation, OwnConversation } from './Conversation';
import { Messages } from './Messages';

const tab = {
  name: 'Messages',
  path: 'messages',
  title: msg('Messages'),
  useBadge: useMessagesBadge,
};

export function Background() {
  useLiveMessages();

  return null;
}

export const screens = [
  { ...tab, component: Messages, roles: TEAM },
  { ...tab, component: OwnConversation, roles: CUSTOMER },
  {
    name: 'Conversation',
    path: 'messages/:id',
    component: Conversation,
    roles: TEAM,
    title: msg('Messages'),
  },
];
