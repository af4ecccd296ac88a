import { companyChanges } from '@curbloop/domain/schemas/accounts';
import { useTranslation } from 'react-i18next';

import { TimeZoneField } from '../../components/auth';
import { Card, Form, Screen, TextField } from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import { useLeaveGuard } from '../../hooks/navigation';
import { useUpdateCompany } from '../../hooks/settings';
import { useZodForm } from '../../hooks/ui';
import { LogoCard } from './LogoCard';

export function CompanyDetails() {
  const { t } = useTranslation();
  const { company } = useMe();
  const format = useFormat();
  const updateCompany = useUpdateCompany();

  const form = useZodForm(companyChanges, {
    name: company.name,
    timeZone: company.timeZone,
    email: company.email ?? '',
    phone: format.phone(company.phone ?? ''),
    postalAddress: company.postalAddress ?? '',
  });
  const { control } = form;

  useLeaveGuard(form.isDirty);

  async function save(changes) {
    await updateCompany.mutateAsync(changes);
    form.reset(form.getValues());
  }

  return (
    <Screen
      title={t('Company details')}
      subtitle={t('How customers see and reach you')}
    >
      <LogoCard />

      <Card>
        <Form form={form} onSubmit={save} submitLabel={t('Save')}>
          <TextField
            control={control}
            name="name"
            icon="storefront-outline"
            label={t('Company name')}
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name="email"
            kind="email"
            icon="email-outline"
            label={t('Contact email')}
          />
          <TextField
            control={control}
            name="phone"
            kind="phone"
            icon="phone-outline"
            label={t('Contact phone')}
          />
          <TextField
            control={control}
            name="postalAddress"
            label={t('Postal address')}
            hint={t(
              'Shown on marketing emails and postcards. A PO box is fine.',
            )}
            multiline
          />
          <TimeZoneField control={control} />
        </Form>
      </Card>
    </Screen>
  );
}
