import { execFileSync } from 'node:child_process';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DayCalendar } from '../../../src/native/dayPicker/DayCalendar';
import { DayDialog } from '../../../src/native/dayPicker/DayDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const days = { value: '2027-03-10', min: '2027-03-01', max: '2027-04-30' };
const dates = {
  value: new Date(2027, 2, 10, 12),
  minimumDate: new Date(2027, 2, 1, 12),
  maximumDate: new Date(2027, 3, 30, 12),
};

beforeEach(() => jest.clearAllMocks());

// Jest cannot change its own time zone, so each zone gets a process.
test.each(['Asia/Jayapura', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a day is the same day on a phone in %s',
  TZ => {
    const script = `
      const { dateOfDay, dayOfDate } = require(process.argv[1]);
      JSON.stringify([
        dateOfDay('2027-01-01').toDateString(),
        dayOfDate(new Date(2027, 0, 1, 0, 0)),
        dayOfDate(new Date(2027, 0, 1, 23, 59)),
      ])`;
    const source = require.resolve('../../../src/native/dayPicker/localDay');
    const output = execFileSync(
      process.execPath,
      ['--require', 'tsx/cjs', '--print', script, source],
      { env: { ...process.env, TZ } },
    );
    expect(JSON.parse(output)).toEqual([
      'Fri Jan 01 2027',
      '2027-01-01',
      '2027-01-01',
    ]);
  },
);

test("iOS's calendar takes the range, language and theme, and gives a day", () => {
  const onPick = jest.fn();
  render(<DayCalendar {...days} language="id" dark onPick={onPick} />);
  expect(screen.root.props).toMatchObject({
    ...dates,
    locale: 'id',
    themeVariant: 'dark',
  });

  screen.root.props.onValueChange({}, new Date(2027, 2, 15));
  expect(onPick).toHaveBeenCalledWith('2027-03-15');
});

test("Android's dialog opens once, answers the latest handler and closes with its owner", () => {
  const onPick = jest.fn();
  render(<DayDialog {...days} onPick={jest.fn()} onDismiss={jest.fn()} />);
  screen.rerender(
    <DayDialog {...days} onPick={onPick} onDismiss={jest.fn()} />,
  );
  expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([[dates]]);

  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  dialog.onValueChange({}, new Date(2027, 2, 15));
  expect(onPick).toHaveBeenCalledWith('2027-03-15');

  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

test.each(['onDismiss', 'onError'])("%s ends Android's dialog", ending => {
  const onDismiss = jest.fn();
  render(<DayDialog {...days} onPick={jest.fn()} onDismiss={onDismiss} />);
  DateTimePickerAndroid.open.mock.lastCall[0][ending]();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});
