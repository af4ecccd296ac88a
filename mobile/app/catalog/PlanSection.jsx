import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CatalogSection, PlanRow, PlanSheet } from '../../components/catalog';
import { useCatalogEditor, usePlans, useSavePlan } from '../../hooks/catalog';

export function PlanSection({ customerCounts = {} }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plans = usePlans();

  const editor = useCatalogEditor({
    kind: 'plan',
    save: useSavePlan(),
    archiveMessage: t(
      'Nobody new can choose it. Its customers keep their visits and prices.',
    ),

    moreActions: ({ id: planId, frequency }) => [
      customerCounts[planId] > 0 &&
        frequency !== 'one_time' && {
          label: t('Change the price for its customers'),
          icon: 'cash-edit',
          onPress: () => navigation.navigate('PriceChanges', { planId }),
        },
    ],
  });

  return (
    <>
      <CatalogSection
        title={t('Plans')}
        query={plans}
        add={editor.addAction(t('Add a plan'))}
        empty={{
          icon: 'tag-outline',
          title: t('No plans yet'),
          message: t('A plan says how often you come and what it costs.'),
        }}
        renderRow={(plan) => (
          <PlanRow
            key={plan.id}
            plan={plan}
            customerCount={customerCounts[plan.id]}
            {...editor.rowProps(plan)}
          />
        )}
      />

      {editor.editing && (
        <PlanSheet plan={editor.editing} {...editor.sheetProps} />
      )}
    </>
  );
}
