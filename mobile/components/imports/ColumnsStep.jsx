import { IMPORT_FIELDS, missingColumn } from '@curbloop/domain/schemas/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Grid, SelectField } from '../ui';

export function ColumnsStep({ columns, product, onChange }) {
  const { t } = useTranslation();
  const [showsEmpty, setShowsEmpty] = useState(false);
  const missing = missingColumn(columns.map((column) => column.field));
  const empty = columns.filter((column) => !column.sample).length;

  const options = [
    { value: null, label: t('Leave out') },
    ...Object.entries(IMPORT_FIELDS).map(([value, label]) => ({
      value,
      label: t(label),
    })),
  ];

  const choose = (chosen, field) =>
    onChange(
      columns.map((column) =>
        column === chosen ? { ...column, field } : column,
      ),
    );

  return (
    <>
      {missing ? (
        <Banner
          tone="warning"
          title={t(missing)}
          message={t('Choose it below, or go back for another file.')}
        />
      ) : (
        <Banner
          tone="success"
          title={
            product
              ? t('This looks like a {{product}} export', { product })
              : t('We matched your columns')
          }
          message={t(
            'Check what each one holds, and change any that are wrong.',
          )}
        />
      )}

      <Card>
        <Grid minWidth={260} gap="lg">
          {columns.map(
            (column, index) =>
              (showsEmpty || Boolean(column.sample)) && (
                <SelectField
                  key={index}
                  label={
                    column.heading ||
                    t('Column {{number}}', { number: index + 1 })
                  }
                  hint={
                    column.sample
                      ? t('For example: {{sample}}', column)
                      : t('Empty in every row')
                  }
                  icon={
                    column.field ? 'arrow-right-bottom' : 'minus-circle-outline'
                  }
                  options={options}
                  value={column.field}
                  onChange={(field) => choose(column, field)}
                />
              ),
          )}
        </Grid>

        {empty > 0 && !showsEmpty && (
          <Button
            variant="quiet"
            label={t('Show {{count}} empty columns', {
              count: empty,
              defaultValue_one: 'Show {{count}} empty column',
            })}
            onPress={() => setShowsEmpty(true)}
          />
        )}
      </Card>
    </>
  );
}
