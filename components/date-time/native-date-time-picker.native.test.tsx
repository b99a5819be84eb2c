import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { NativeDateTimePicker } from '@/components/date-time/native-date-time-picker';
import { ThemeProvider } from '@/contexts/theme-context';
import { createI18n } from '@/locales/create-i18n';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isIos = Platform.OS === 'ios';
const i18n = createI18n('id');

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
        <ThemeProvider initialThemeMode="dark">{children}</ThemeProvider>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

async function renderPicker(overrides = {}) {
  const props = {
    mode: 'date',
    title: 'Tanggal',
    value: Date.parse('2027-01-12T10:30'),
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };

  await renderAsync(<NativeDateTimePicker {...props} />, { wrapper: Providers });
  return props;
}

function getNativeProps() {
  return isIos
    ? screen.UNSAFE_getByType('RNDateTimePicker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

function confirmSelection(date) {
  const event = { type: 'set', nativeEvent: { timestamp: date.getTime() } };

  if (isIos) {
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', event, date);
    fireEvent.press(screen.getByRole('button', { name: 'Selesai' }));
  } else {
    getNativeProps().onChange(event, date);
  }
}

function cancelDialog() {
  if (isIos) {
    fireEvent.press(screen.getByRole('button', { name: 'Batal' }));
  } else {
    getNativeProps().onChange({ type: 'dismissed' }, getNativeProps().value);
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-12T15:00'));
});

it.each([
  ['date', '2027-02-28T10:30'],
  ['time', '2027-01-12T16:45'],
])('changes only the %s of the value', async (mode, expectedValue) => {
  const { onConfirm } = await renderPicker({ mode });

  confirmSelection(new Date('2027-02-28T16:45:20'));

  expect(onConfirm.mock.calls).toEqual([[Date.parse(expectedValue)]]);
});

it('confirms nothing when the dialog is cancelled', async () => {
  const { onConfirm, onDismiss } = await renderPicker();

  cancelDialog();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('allows the whole of the first day', async () => {
  await renderPicker({ minimumDate: Date.parse('2027-01-12T15:00') });

  expect(getNativeProps().minimumDate).toEqual(new Date('2027-01-12T00:00'));
});

it("opens a time from an earlier day on today's date", async () => {
  await renderPicker({ mode: 'time', value: Date.parse('2001-01-01T09:30') });

  expect(getNativeProps().value).toEqual(new Date('2027-01-12T09:30'));
});

it.each([
  ['minimumDate', '2027-01-20'],
  ['maximumDate', '2027-01-05'],
])('preselects %s for a value outside it', async (limitName, day) => {
  const { onConfirm } = await renderPicker({ [limitName]: Date.parse(`${day}T15:00`) });

  confirmSelection(getNativeProps().value);

  expect(onConfirm).toHaveBeenCalledWith(Date.parse(`${day}T10:30`));
});

if (isIos) {
  it.each([
    ['date', 'inline'],
    ['time', 'spinner'],
  ])("shows the %s picker in the app's language and theme", async (mode, display) => {
    await renderPicker({ mode });

    expect(getNativeProps()).toMatchObject({ display, locale: 'id_ID', themeVariant: 'dark' });
  });

  it('passes no maximumDate to the recycled native view', async () => {
    await renderPicker({ maximumDate: Date.now() });

    expect(getNativeProps()).not.toHaveProperty('maximumDate');
  });

  it.each([
    ['2027-01-12T23:30', 1],
    ['2027-01-13T10:30', 0],
  ])('with a maximumDate on 12 January, confirms %s %i times', async (selection, expectedCount) => {
    const { onConfirm } = await renderPicker({ maximumDate: Date.now() });

    confirmSelection(new Date(selection));

    expect(onConfirm).toHaveBeenCalledTimes(expectedCount);
  });

  it('names maximumDate when a later day is selected', async () => {
    await renderPicker({ maximumDate: Date.now() });

    confirmSelection(new Date('2027-01-13T10:30'));

    expect(screen.getByText('Pilih 12 Jan 2027 atau tanggal sebelumnya.')).toBeOnTheScreen();
  });
} else {
  it('allows the whole of the last day', async () => {
    await renderPicker({ maximumDate: Date.now() });

    expect(getNativeProps().maximumDate).toEqual(new Date('2027-01-12T23:59:59.999'));
  });

  it("opens a 24-hour dialog with buttons in the app's language", async () => {
    await renderPicker({ mode: 'time' });

    expect(getNativeProps()).toMatchObject({ is24Hour: true, negativeButton: { label: 'Batal' } });
  });

  it('stays closed when it renders again after a cancellation', async () => {
    const props = await renderPicker();
    cancelDialog();

    await screen.rerenderAsync(<NativeDateTimePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('calls the onConfirm of the latest render', async () => {
    const props = await renderPicker();
    const onConfirm = jest.fn();
    await screen.rerenderAsync(<NativeDateTimePicker {...props} onConfirm={onConfirm} />);

    confirmSelection(new Date('2027-01-13T10:30'));

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', async () => {
    await renderPicker();

    await screen.unmountAsync();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
