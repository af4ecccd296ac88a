import { taxInput } from '@curbloop/domain/schemas/billing';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  Form,
  Grid,
  NumberField,
  QueryState,
  Screen,
  Stack,
} from '../../components/ui';
import { useSalesTax, useSaveSalesTax } from '../../hooks/billing';
import { useZones } from '../../hooks/catalog';
import { useLeaveGuard } from '../../hooks/navigation';
import { useZodForm } from '../../hooks/ui';

function RatesForm({ tax, zones }) {
  const { t } = useTranslation();
  const save = useSaveSalesTax();

  const form = useZodForm(taxInput, {
    percent: tax.percent,
    zonePercents: {
      ...Object.fromEntries(zones.map(({ id }) => [id, null])),
      ...tax.zonePercents,
    },
  });

  const rate = { control: form.control, decimal: true, suffix: '%' };

  useLeaveGuard(form.isDirty);

  async function submit(rates) {
    await save.mutateAsync(rates);

    form.reset(rates);
  }

  return (
    <Form form={form} onSubmit={submit} submitLabel={t('Save rates')}>
      <Card
        icon="percent-outline"
        title={t('Your usual rate')}
        subtitle={t('Leave it at 0 if you charge no sales tax.')}
      >
        <NumberField {...rate} name="percent" label={t('Sales tax rate')} />
      </Card>

      {zones.length > 0 && (
        <Card
          icon="map-outline"
          tone="info"
          title={t('Rates by zone')}
          subtitle={t('For a zone in a city or county with its own rate.')}
        >
          <Grid minWidth={150} maxColumns={3}>
            {zones.map(({ id, name }) => (
              <Stack key={id} justify="end" style={{ flexGrow: 1 }}>
                <NumberField
                  {...rate}
                  name={`zonePercents.${id}`}
                  label={name}
                  placeholder={t('Usual rate')}
                />
              </Stack>
            ))}
          </Grid>
        </Card>
      )}

      <Banner
        message={t(
          'New rates apply to invoices made from now on. To exempt a customer, edit them on their own page.',
        )}
      />
    </Form>
  );
}

export function SalesTax() {
  const { t } = useTranslation();
  const tax = useSalesTax();
  const zones = useZones({ archived: false });

  return (
    <Screen title={t('Sales tax')} subtitle={t('Added on top of your prices')}>
      <QueryState query={tax}>
        {(rates) => (
          <QueryState query={zones}>
            {({ items }) => <RatesForm tax={rates} zones={items} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
