import { useTranslation } from 'react-i18next';

import { CatalogSection, ZoneRow, ZoneSheet } from '../../components/catalog';
import { useCatalogEditor, useSaveZone, useZones } from '../../hooks/catalog';
import { useMembers } from '../../hooks/settings';
import { WaitlistOffer } from '../enrollment/WaitlistCard';

export function ZoneSection({ customerCounts = {} }) {
  const { t } = useTranslation();
  const zones = useZones();
  const members = useMembers().data?.items ?? [];

  const { editing, ...editor } = useCatalogEditor({
    kind: 'zone',
    save: useSaveZone(),
    archiveMessage: t(
      'Sign-ups stop here, and its customers move to another zone that has their ZIP code.',
    ),
  });

  return (
    <>
      <WaitlistOffer />

      <CatalogSection
        title={t('Zones')}
        query={zones}
        add={editor.addAction(t('Add a zone'))}
        empty={{
          icon: 'map-marker-radius-outline',
          tone: 'info',
          title: t('No zones yet'),
          message: t(
            'A zone is the ZIP codes that you clean on one day of the week.',
          ),
        }}
        renderRow={(zone) => (
          <ZoneRow
            key={zone.id}
            zone={zone}
            driver={members.find(({ id }) => id === zone.usualDriverId)}
            customerCount={customerCounts[zone.id]}
            {...editor.rowProps(zone)}
          />
        )}
      />

      {editing && zones.data && (
        <ZoneSheet
          zone={editing}
          others={zones.data.items.filter(
            ({ id, archived }) => id !== editing.id && !archived,
          )}
          members={members}
          customerCount={customerCounts[editing.id]}
          {...editor.sheetProps}
        />
      )}
    </>
  );
}
