import { cents, optional, personName } from '@curbloop/domain/schemas/fields';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { MoneyField } from '../../components/money';
import { Button, FormSheet, TagsField, TextField } from '../../components/ui';
import { useDisclosure, useZodForm } from '../../hooks/ui';
import { press, renderKit, type } from '../support/renderKit';

const schema = z.object({
  name: personName,
  fee: optional(cents),
  tags: z.array(z.string()),
});

function PlanEditor({ onSubmit }) {
  const sheet = useDisclosure(true);
  const form = useZodForm(schema, { name: '', fee: null, tags: [] });

  return (
    <>
      <Button label="Add a plan" onPress={sheet.open} />

      <FormSheet
        visible={sheet.visible}
        onClose={sheet.close}
        title="New plan"
        form={form}
        onSubmit={onSubmit}
      >
        <TextField control={form.control} name="name" label="Name" />
        <MoneyField control={form.control} name="fee" label="Fee" />
        <TagsField control={form.control} name="tags" label="Tags" />
      </FormSheet>
    </>
  );
}

async function startPlan(save = jest.fn()) {
  await renderKit(<PlanEditor onSubmit={save} />);
  await type('Name', 'Weekly');

  return save;
}

const refusing = (message, fields) => () =>
  Promise.reject(Object.assign(new Error(message), { fields }));

test('saves dollars as cents, with the tag that was still being typed', async () => {
  const save = await startPlan();

  await type('Fee', '$1,200.5');
  await type('Tags', 'HOA, hoa, corner lot');
  await press('Save');

  expect(save).toHaveBeenCalledWith({
    name: 'Weekly',
    fee: 120050,
    tags: ['HOA', 'corner lot'],
  });
  expect(screen.queryByText('New plan')).toBeNull();
});

test('refuses an unreadable optional amount instead of dropping it', async () => {
  const save = await startPlan();

  await type('Fee', '12,5');
  await press('Save');

  expect(screen.getByText('Enter an amount')).toBeVisible();
  expect(screen.getByLabelText('Fee')).toHaveDisplayValue('12,5');
  expect(save).not.toHaveBeenCalled();
});

test.each([
  ['a field', { name: 'That name is taken' }, 'That name is taken'],
  ['an entry of a list', { 'tags.0': 'Too long a tag' }, 'Too long a tag'],
  ['a value with no field', { zoneId: 'No such zone' }, 'No such zone'],
  ['the whole form', undefined, 'Try again later'],
])(
  'shows a refusal of %s, and keeps what was typed',
  async (_, fields, shown) => {
    await startPlan(refusing('Try again later', fields));
    await press('Save');

    expect(screen.getByText(shown)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Weekly');
  },
);

test('saves once when Enter is pressed twice', async () => {
  const save = await startPlan();
  const name = screen.getByLabelText('Name');

  await act(async () => {
    fireEvent(name, 'submitEditing');
    fireEvent(name, 'submitEditing');
  });

  expect(save).toHaveBeenCalledTimes(1);
});

test('asks before discarding, and then opens empty', async () => {
  await startPlan();

  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Weekly');

  await press('Close');
  await press('Discard');
  expect(screen.queryByText('New plan')).toBeNull();

  await press('Add a plan');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});
