import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DayField } from '../components/forms/DayField';

const field = (onPick) => <DayField label="Date" day="2027-01-07" locale="en-GB" onPick={onPick} />;
const lateOn15March = new Date(2027, 2, 15, 23, 30);

afterEach(() => jest.restoreAllMocks());

test('on iOS the calendar unfolds and gives the local day', () => {
  const onPick = jest.fn();
  render(field(onPick));
  fireEvent.press(screen.getByLabelText('Date'));
  screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, lateOn15March);
  expect(onPick).toHaveBeenCalledWith('2027-03-15');
});

test('on Android the dialog opens once, however often the screen is drawn meanwhile', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const onPick = jest.fn();
  render(field(onPick));
  fireEvent.press(screen.getByLabelText('Date'));
  screen.rerender(field(onPick));

  expect(open).toHaveBeenCalledTimes(1);
  open.mock.calls[0][0].onValueChange({}, lateOn15March);
  expect(onPick.mock.calls).toEqual([['2027-03-15']]);
});
