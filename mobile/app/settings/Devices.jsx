import { useTranslation } from 'react-i18next';

import {
  IconButton,
  ListRow,
  Menu,
  QueryState,
  Screen,
} from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { useDevices, useSignOutDevice } from '../../hooks/settings';

function DeviceRow({ device: { id, name, lastSeenAt, current } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const signOut = useSignOutDevice();

  return (
    <ListRow
      icon={/iPhone|iOS|Android/.test(name) ? 'cellphone' : 'laptop'}
      tone={current ? 'brand' : 'muted'}
      title={name}
      hint={
        current
          ? t('This device')
          : t('Last used {{time}}', { time: format.dateTime(lastSeenAt) })
      }
      action={
        !current && (
          <IconButton
            icon="logout"
            tone="error"
            label={t('Sign out {{name}}', { name })}
            loading={signOut.isPending}
            onPress={() => signOut.mutate(id)}
          />
        )
      }
    />
  );
}

export function Devices() {
  const { t } = useTranslation();
  const devices = useDevices();

  return (
    <Screen
      title={t('Signed-in devices')}
      subtitle={t("Sign out any that you don't recognize")}
      onRefresh={devices.refetch}
    >
      <QueryState query={devices}>
        {({ items }) => (
          <Menu>
            {items.map((device) => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </Menu>
        )}
      </QueryState>
    </Screen>
  );
}
