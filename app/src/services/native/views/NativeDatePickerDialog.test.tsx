import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createTranslator } from '../../../locales';
import { NativeDatePickerDialog } from './NativeDatePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const translator = createTranslator('en');

function createDialog(onSelect) {
  return (
    <I18nextProvider i18n={translator}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
        <NativeDatePickerDialog
          title="Date"
          date="2030-01-31"
          minDate="2030-01-30"
          maxDate="2030-03-01"
          language="en"
          onSelect={onSelect}
          onDismiss={jest.fn()}
        />
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

test("Android's dialog opens once, reports to the latest onSelect and closes on unmount", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onSelect = jest.fn();
  render(createDialog(jest.fn()));
  screen.rerender(createDialog(onSelect));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);

  const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  expect(options.minimumDate).toEqual(new Date(2030, 0, 30, 12));
  options.onValueChange({}, new Date(2030, 1, 3, 23, 59));
  expect(onSelect).toHaveBeenCalledWith('2030-02-03');

  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

test('iOS reports the chosen day only on Done', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onSelect = jest.fn();
  render(createDialog(onSelect));
  const [pickerProps] = jest.mocked(DateTimePicker).mock.lastCall;
  act(() => pickerProps.onValueChange({}, new Date(2030, 1, 3)));
  expect(onSelect).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Done'));
  expect(onSelect).toHaveBeenCalledWith('2030-02-03');
});
