import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MapView } from '../../components/map';
import {
  Columns,
  ProgressBar,
  QueryState,
  Screen,
  Stack,
} from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import {
  useAddressDots,
  useAddressFiles,
  useApproximatePins,
} from '../../hooks/places';
import { useLayout, useTheme } from '../../hooks/ui';
import { AddressFilesCard } from './AddressFilesCard';
import { ApproximatePinsCard } from './ApproximatePinsCard';
import { PinSheet } from './PinSheet';

export function Addresses() {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const { isWide, height } = useLayout();
  const { depot } = useMe().company;
  const files = useAddressFiles();
  const pins = useApproximatePins();
  const dots = useAddressDots();
  const [placing, setPlacing] = useState(null);

  const { exact = 0, approximate = 0 } = pins.data?.pages[0] ?? {};
  const homes = exact + approximate;

  const stops = useMemo(
    () =>
      pins.items.map((home) => ({
        ...home,
        label: home.address,
        icon: 'help',
        color: colors.warning,
      })),
    [pins.items, colors],
  );

  const subtitle =
    homes > 0
      ? t('{{exact}} of {{homes}} homes have an exact pin', {
          exact: format.number(exact),
          homes: format.number(homes),
        })
      : t('Exact pins make short routes');

  const refetch = () => Promise.all([files.refetch(), pins.refetch()]);

  const cards = (
    <Stack key="cards">
      <AddressFilesCard {...files.data} />
      <ApproximatePinsCard pins={pins} onChoose={setPlacing} />
    </Stack>
  );

  const map = (stops.length > 0 || dots?.length > 0) && (
    <MapView
      key="map"
      stops={stops}
      dots={dots}
      depot={depot}
      fitsDots
      label={t('Map of known addresses')}
      onPressStop={(id) =>
        setPlacing(pins.items.find((home) => home.id === id))
      }
      style={{ height: isWide ? height - 150 : 260 }}
    />
  );

  return (
    <Screen
      title={t('Addresses')}
      subtitle={subtitle}
      header={
        homes > 0 &&
        !isWide && <ProgressBar value={exact} max={homes} label={subtitle} />
      }
      width={map ? 'wide' : 'readable'}
      onRefresh={refetch}
    >
      <QueryState query={{ ...(files.data ? pins : files), refetch }}>
        <Columns weights={[2, 3]}>
          {isWide ? [cards, map] : [map, cards]}
        </Columns>
      </QueryState>

      <PinSheet customer={placing} onClose={() => setPlacing(null)} />
    </Screen>
  );
}
