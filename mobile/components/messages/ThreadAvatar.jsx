import { Avatar, IconDisc } from '../ui';

const LOOKS = {
  everyone: { icon: 'account-group', tone: 'brand' },
  office: { icon: 'office-building', tone: 'info' },
  drivers: { icon: 'steering', tone: 'info' },
  route: { icon: 'truck', tone: 'warning' },
  group: { icon: 'account-multiple', tone: 'violet' },
};

export function ThreadAvatar({ thread, isOnShift, size = 44 }) {
  const look = LOOKS[thread.type];

  return look ? (
    <IconDisc {...look} size={size} />
  ) : (
    <Avatar name={thread.name} size={size} online={isOnShift} />
  );
}
