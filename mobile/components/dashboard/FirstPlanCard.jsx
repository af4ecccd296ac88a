import { useTranslation } from 'react-i18next';

import { Card, EmptyState } from '../ui';

/** Only the owner can add a plan, so staff get no `onAdd`. */
export function FirstPlanCard({ onAdd }) {
  const { t } = useTranslation();

  return (
    <Card>
      <EmptyState
        compact
        icon="tag-plus-outline"
        title={t('Welcome to Curbloop')}
        message={
          onAdd
            ? t(
                'Start with what you sell: how often you come, and what it costs. We will guide you from there.',
              )
            : t('These figures fill in once the owner has added a plan.')
        }
        action={
          onAdd && {
            label: t('Add your first plan'),
            icon: 'plus',
            variant: 'filled',
            size: 'regular',
            onPress: onAdd,
          }
        }
      />
    </Card>
  );
}
