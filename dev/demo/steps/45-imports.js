import { Customer } from '@curbloop/server/modules/customers';

import {
  CustomerImport,
  ImportedCustomer,
} from '../../../server/src/modules/imports/customers/models.js';
import { dayOf } from '../times.js';

/** The import that brought the company's first customers. */
export async function garnish({ ctx }) {
  const customers = await Customer.of(ctx).findAll({
    where: { origin: 'import' },
    attributes: ['id', 'name', 'createdAt'],
    order: ['createdAt'],
    raw: true,
  });

  if (customers.length === 0) return;

  const { createdAt } = customers[0];

  const { id: importId } = await CustomerImport.of(ctx).create({
    fileName: 'clients-export.csv',
    goLiveDate: dayOf(createdAt),
    created: customers.length,
    updated: 0,
    unchanged: 0,
    leftOut: 0,
    createdAt,
  });

  await ImportedCustomer.of(ctx).createMany(
    customers.map(({ id, name }) => ({
      importId,
      customerId: id,
      isNew: true,
      openedAccount: true,
      said: { name },
      replaced: {},
      createdAt,
    })),
  );
}
