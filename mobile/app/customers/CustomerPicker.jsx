import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerStatus } from '../../components/customers';
import {
  Avatar,
  Field,
  IconButton,
  ListRow,
  Menu,
  QueryState,
  SearchBar,
  Stack,
  Text,
} from '../../components/ui';
import { formField } from '../../components/ui/fields/formField';
import { useCustomer, useCustomers } from '../../hooks/customers';
import { SEARCH_DELAY_MS } from '../../hooks/lists';
import { useDebounced, useLayout } from '../../hooks/ui';

const MOST_SHOWN = 5;

function Search({ status, onPick }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const [text, setText] = useState('');
  const found = useCustomers({
    q: useDebounced(text, SEARCH_DELAY_MS),
    status,
    limit: MOST_SHOWN,
  });

  return (
    <Stack>
      <SearchBar
        value={text}
        onChange={setText}
        placeholder={t('Search customers')}
      />

      <QueryState query={found} compact>
        <Menu plain>
          {found.items.map((customer) => (
            <ListRow
              key={customer.id}
              leading={!isNarrow && <Avatar name={customer.name} />}
              title={customer.name}
              hint={customer.streetLine}
              lines={1}
              trailing={<CustomerStatus customer={customer} />}
              chevron={false}
              onPress={() => onPick(customer)}
            />
          ))}
        </Menu>

        {found.items.length === 0 && (
          <Text tone="muted" align="center">
            {t('No customers match')}
          </Text>
        )}
      </QueryState>
    </Stack>
  );
}

function Chosen({ id, onClear }) {
  const { t } = useTranslation();
  const customer = useCustomer(id);

  return (
    <QueryState query={customer} compact>
      {({ name, streetLine }) => (
        <ListRow
          card
          leading={<Avatar name={name} />}
          title={name}
          hint={streetLine}
          action={
            <IconButton
              icon="close"
              label={t('Choose someone else')}
              onPress={onClear}
            />
          }
        />
      )}
    </QueryState>
  );
}

/** A field that holds a customer's id. `onPick` also gets the whole record. */
export const CustomerPicker = formField(function CustomerPicker({
  value,
  onChange,
  onPick,
  status,
  label,
  hint,
  error,
}) {
  function pick(customer) {
    onChange?.(customer.id);
    onPick?.(customer);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      {value ? (
        <Chosen id={value} onClear={() => onChange(null)} />
      ) : (
        <Search status={status} onPick={pick} />
      )}
    </Field>
  );
});
