import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { DatePickerProps } from '@/services/types';

import { DatePickerDialog } from './date-picker-dialog';
import { DatePickerSheet } from './date-picker-sheet';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildProps(overrides: Partial<DatePickerProps> = {}): DatePickerProps {
  return {
    title: 'Date',
    value: '2027-01-10',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => jest.clearAllMocks());

describe('DatePickerDialog', () => {
  const openDialog = DateTimePickerAndroid.open as jest.Mock;
  const getDialogOptions = () => openDialog.mock.lastCall[0];

  it('passes dates as local noon', () => {
    render(<DatePickerDialog {...buildProps({ minimumDate: '2027-01-02' })} />);
    expect(getDialogOptions()).toMatchObject({
      value: new Date(2027, 0, 10, 12),
      minimumDate: new Date(2027, 0, 2, 12),
    });
  });

  it('does not reopen on a render', () => {
    render(<DatePickerDialog {...buildProps()} />);
    screen.rerender(<DatePickerDialog {...buildProps()} />);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('confirms the local date', () => {
    const props = buildProps();
    render(<DatePickerDialog {...props} />);
    getDialogOptions().onValueChange({}, new Date(2027, 2, 14, 23, 59));
    expect(props.onConfirm).toHaveBeenCalledWith('2027-03-14');
  });

  it.each(['onDismiss', 'onError'])('cancels after %s', (eventName) => {
    const props = buildProps();
    render(<DatePickerDialog {...props} />);
    getDialogOptions()[eventName]();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    render(<DatePickerDialog {...buildProps()} />).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('DatePickerSheet', () => {
  function renderSheet(overrides?: Partial<DatePickerProps>) {
    const props = buildProps(overrides);
    render(
      <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
        <DatePickerSheet {...props} />
      </SafeAreaInsetsContext>,
    );
    return props;
  }

  const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
  const finishDismissal = () => screen.UNSAFE_getByType(Modal).props.onDismiss();

  function selectDate(instant: Date) {
    fireEvent(screen.UNSAFE_getByProps({ display: 'inline' }), 'valueChange', {}, instant);
  }

  it('confirms the selected date with Done', () => {
    const { onConfirm } = renderSheet();
    selectDate(new Date(2027, 2, 14, 12));
    pressButton('Done');
    finishDismissal();
    expect(onConfirm).toHaveBeenCalledWith('2027-03-14');
  });

  it('reports nothing until the sheet is dismissed', () => {
    const { onConfirm } = renderSheet();
    pressButton('Done');
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('discards the selected date with Cancel', () => {
    const { onCancel, onConfirm } = renderSheet();
    selectDate(new Date(2027, 2, 14, 12));
    pressButton('Cancel');
    finishDismissal();
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it.each([
    [{ maximumDate: '2027-01-05' }, '2027-01-05'],
    [{ minimumDate: '2027-02-01' }, '2027-02-01'],
  ])('clamps an unchanged value to %j', (bounds, expectedDate) => {
    const { onConfirm } = renderSheet(bounds);
    pressButton('Done');
    finishDismissal();
    expect(onConfirm).toHaveBeenCalledWith(expectedDate);
  });
});
