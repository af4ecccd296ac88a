import { alertAboutMessages } from './alerts.js';
import { copyNotices, followDeliveries } from './automatic-messages.js';
import {
  emptyCustomerThread,
  openCustomerThreads,
} from './customer-threads.js';
import { messageRoutes } from './routes/messages.js';
import { addStarterReplies, savedReplyRoutes } from './routes/saved-replies.js';
import { threadRoutes } from './routes/threads.js';
import { followRole, followTeam, openRoleThreads } from './team-threads.js';
import { receiveText } from './texting.js';
import { typing } from './typing.js';
import { emailUnreadReplies } from './unread-emails.js';

export { lockMessage } from './access.js';
export { threadPath } from './alerts.js';
export { messageCustomers } from './bulk-messages.js';
export { lockCustomerThread } from './customer-threads.js';
export { Message } from './models.js';
export {
  lastMessageOf,
  postEvent,
  postMessage,
  reviseMessage,
} from './posting.js';
export { sendMessage } from './sending.js';
export { lockRouteThread } from './team-threads.js';
export { countUnanswered } from './unread.js';

export const messagingModule = {
  name: 'messaging',
  routes: [...threadRoutes, ...messageRoutes, ...savedReplyRoutes],
  listeners: {
    async 'company.created'(ctx) {
      await openRoleThreads(ctx);
      await addStarterReplies(ctx);
    },
    'member.joined': followRole,
    'member.updated': followRole,
    'member.removed': followTeam,
    'customers.created': openCustomerThreads,
    'customer.erased': emptyCustomerThread,
    'notices.created': copyNotices,
    'deliveries.settled': followDeliveries,
    'text.received': receiveText,
  },
  jobs: {
    'message-alert': { handle: alertAboutMessages },
  },
  sweeps: [emailUnreadReplies],
  socket: { typing },
};
