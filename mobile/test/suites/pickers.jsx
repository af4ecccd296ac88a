import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { ActionMenu, DateField, SelectField } from '../../components/ui';
import { press, renderKit } from '../support/renderKit';

const IS_IOS = Platform.OS === 'ios';

test("a date field opens the phone's calendar on an allowed day, and gives the chosen one", async () => {
  const onChange = jest.fn();

  await renderKit(
    <DateField label="Resume on" min="2999-03-09" onChange={onChange} />,
  );
  await press(/Resume on/);

  const calendar = IS_IOS
    ? screen.UNSAFE_getByType('DateTimePicker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];

  calendar.onValueChange({}, new Date(2999, 2, 14, 23, 30));

  expect(calendar.value).toEqual(new Date(2999, 2, 9, 12));
  expect(onChange.mock.calls).toEqual([['2999-03-14']]);
});

test("a select field gives an option's own value", async () => {
  const onChange = jest.fn();
  const options = [
    { value: 0, label: 'Sunday' },
    { value: 1, label: 'Monday' },
  ];

  await renderKit(
    <SelectField label="Trash day" options={options} onChange={onChange} />,
  );

  expect(screen.getByLabelText('Trash day')).toBeOnTheScreen();

  if (IS_IOS) await press(/Trash day/);

  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '0');

  expect(onChange.mock.calls).toEqual([[0]]);
});

test("a menu's action runs once, and on iOS only when the menu has gone", async () => {
  const onPress = jest.fn();

  await renderKit(<ActionMenu actions={[{ label: 'Refund', onPress }]} />);
  await press('More actions');
  await press('Refund');

  if (IS_IOS) {
    expect(onPress).not.toHaveBeenCalled();
    fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  }

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Refund')).toBeNull();
});
