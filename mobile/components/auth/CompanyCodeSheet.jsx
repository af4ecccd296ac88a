import { useTranslation } from 'react-i18next';

import { useServerForm } from '../../hooks/ui';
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

export function CompanyCodeSheet({ visible, onClose, onCode }) {
  const { t } = useTranslation();
  const form = useServerForm({ code: '' });

  function open({ code }) {
    const slug = slugOf(code);

    if (slug) {
      onClose();
      onCode(slug);
    } else {
      form.setError('code', { message: t('Enter the company code') });
    }
  }

  return (
    <FormSheet
      size="small"
      visible={visible}
      onClose={onClose}
      title={t('Sign up for bin cleaning')}
      form={form}
      submitLabel={t('Continue')}
      onSubmit={open}
      dirty={false}
      staysOpen
    >
      <TextField
        control={form.control}
        name="code"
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
