import { msg } from '../language.js';
import { isOffice, OFFICE, TEAM } from '../roles.js';

/** The threads that every company has, whose members follow their role. */
export const ROLE_THREADS = {
  drivers: { name: msg('Drivers'), roles: ['driver'] },
  office: { name: msg('Office'), roles: OFFICE },
  everyone: { name: msg('Everyone'), roles: TEAM },
};

export const belongsTo = (thread, { role, userId }) =>
  thread.roles.includes(role) || thread.userIds.includes(userId);

export const canManageGroup = (thread, { role, userId }) =>
  thread.type === 'group' && (isOffice(role) || thread.creatorId === userId);

/** A route thread is direct between its driver and the office. */
function isAddressedTo({ userId }, { senderId }, thread) {
  if (thread.type === 'route') {
    return [senderId, userId].some((id) => thread.userIds.includes(id));
  }

  return thread.type === 'direct';
}

/**
 * Which of the `team` a team message alerts. Mentions and announcements always
 * do. Unless the thread is muted, so do direct messages, and anything else
 * while on shift. The office keeps no shifts: it is on while anyone is.
 */
export function whoToAlert({ message, thread, team, mutedIds }) {
  const isAnyoneOut = team.some(({ onShift }) => onShift);

  return team.filter((person) => {
    const { userId, role, onShift } = person;

    if (userId === message.senderId || !belongsTo(thread, person)) return false;
    if (message.kind === 'announcement') return true;
    if (message.mentionIds.includes(userId)) return true;
    if (mutedIds.includes(userId)) return false;

    return (
      isAddressedTo(person, message, thread) ||
      (isOffice(role) ? isAnyoneOut : onShift)
    );
  });
}
