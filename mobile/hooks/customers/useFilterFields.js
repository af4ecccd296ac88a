import { SEGMENTS } from '@curbloop/domain/customers';
import { CANCEL_REASONS } from '@curbloop/domain/schedule/cancel-reasons';
import { useTranslation } from 'react-i18next';

import { optionsOf } from '../../utils/optionsOf';
import { usePlans, useZones } from '../catalog';
import { useTagNames } from './useBulkActions';

const byName = (query) =>
  query.data?.items.map(({ id, name }) => ({ value: id, label: name })) ?? [];

const asOptions = (texts) =>
  [...new Set(texts)].filter(Boolean).map((value) => ({ value, label: value }));

/** What a customer filter can hold besides its search and status. */
export function useFilterFields(filter) {
  const { t } = useTranslation();
  const zones = useZones();
  const plans = usePlans();
  const tags = useTagNames();

  return [
    {
      name: 'segment',
      label: t('Group'),
      icon: 'account-filter-outline',
      options: optionsOf(SEGMENTS, t),
    },
    {
      name: 'zoneId',
      label: t('Zone'),
      icon: 'map-marker-radius-outline',
      options: byName(zones),
    },
    {
      name: 'planId',
      label: t('Plan'),
      icon: 'calendar-sync-outline',
      options: byName(plans),
    },
    {
      name: 'tag',
      label: t('Tag'),
      icon: 'label-outline',
      options: asOptions([...tags, filter.tag]),
    },
    {
      name: 'cancelReason',
      label: t('Reason for cancelling'),
      icon: 'account-minus-outline',
      options: optionsOf(CANCEL_REASONS, t),
    },

    // Only a link sets this one, since a search finds a ZIP too.
    {
      name: 'postcode',
      label: t('ZIP code'),
      icon: 'map-marker-outline',
      options: asOptions([filter.postcode]),
    },
  ];
}
