import { msg } from '@curbloop/domain/language';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useZodForm } from '../../hooks/ui';
import { FormSheet, TextField } from '../ui';

/** People type the code, type the company's name, or paste the whole link. */
const slugOf = (typed) =>
  typed
    .toLowerCase()
    .replace(/^.*\/join\/([^/?#]*).*$/, '$1')
    .normalize('NFKD')
    .replace(/['’\u0300-\u036f]/g, '')
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .join('-');

const companyCodeInput = z.object({
  slug: z.string().overwrite(slugOf).min(1, msg('Enter the company code')),
});

export function CompanyCodeSheet({ visible, onClose, onCode }) {
  const { t } = useTranslation();
  const form = useZodForm(companyCodeInput, { slug: '' });

  return (
    <FormSheet
      size="small"
      visible={visible}
      onClose={onClose}
      title={t('Sign up for bin cleaning')}
      form={form}
      submitLabel={t('Continue')}
      onSubmit={({ slug }) => onCode(slug)}
    >
      <TextField
        control={form.control}
        name="slug"
        label={t('Company code')}
        hint={t(
          "It is on your cleaner's flyer, at the end of their sign-up link.",
        )}
        icon="storefront-outline"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
