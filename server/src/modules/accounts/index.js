import { sendAccountEmail } from './account-emails.js';
import { forgetExpiredSecrets } from './expiry.js';
import { companyRoutes } from './routes/company.js';
import { profileRoutes } from './routes/profile.js';
import { signInRoutes } from './routes/sign-in.js';
import { teamRoutes } from './routes/team.js';

export { access } from './access.js';
export { createCompany, placeDepotAgain } from './companies.js';
export {
  closeLogin,
  createCustomerLogins,
  updateCustomerLogins,
} from './logins.js';
export { deliverSignIn } from './refresh-cookie.js';
export { openSignIn } from './devices.js';
export { sendEmailedCode, spendEmailedCode } from './emailed-codes.js';
export { activeMembers, addMember, setShiftStart } from './members.js';
export { Login, Member } from './models.js';
export { presentCompany, presentMember } from './presenters.js';
export { createSignInLink } from './sign-in-links.js';

export const accountsModule = {
  name: 'accounts',
  routes: [...signInRoutes, ...profileRoutes, ...companyRoutes, ...teamRoutes],
  emits: [
    'company.created',
    'company.updated',
    'member.joined',
    'member.updated',
    'member.removed',
  ],
  jobs: { 'account-email': { handle: sendAccountEmail } },
  sweeps: [forgetExpiredSecrets],
};
