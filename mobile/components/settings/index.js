export { InviteSheet } from './InviteSheet';
export { MemberSheet } from './MemberSheet';
export { PasswordSheet } from './PasswordSheet';
export { PersonRow } from './PersonRow';
export { ProfileRow } from './ProfileRow';
