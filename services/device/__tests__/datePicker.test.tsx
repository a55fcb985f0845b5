import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { nativeDatePicker, type DatePickerProps } from '../datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date('2030-03-01T09:00:00Z');
const PICKED_DAY = new Date('2030-03-05T09:00:00Z');
const PICKED_TIME = new Date('2030-03-05T14:30:00Z');
const openDialog = jest.mocked(DateTimePickerAndroid.open);
const { Picker } = nativeDatePicker;

function renderPicker(mode: DatePickerProps['mode']): DatePickerProps {
  const props = { mode, value: INITIAL_DATE, language: 'en', onChange: jest.fn(), onDismiss: jest.fn() };
  render(<Picker {...props} />);
  return props;
}

function pickInDialog(date: Date): void {
  act(() => openDialog.mock.lastCall?.[0].onValueChange?.({} as never, date));
}

beforeEach(() => jest.clearAllMocks());

test('only Android presents the picker as a dialog', () => {
  expect(nativeDatePicker.presentation).toBe(Platform.OS === 'android' ? 'dialog' : 'inline');
});

if (Platform.OS === 'ios') {
  test("the inline calendar shows the value in the app's language", () => {
    renderPicker('datetime');

    const expectedProps = { display: 'inline', mode: 'datetime', value: INITIAL_DATE, locale: 'en' };
    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject(expectedProps);
  });

  test('the inline calendar reports each change', () => {
    const { onChange } = renderPicker('datetime');

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, PICKED_TIME);

    expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
  });
}

if (Platform.OS === 'android') {
  test('a day is reported after one dialog', () => {
    const { onChange } = renderPicker('date');

    pickInDialog(PICKED_DAY);

    expect(onChange).toHaveBeenCalledWith(PICKED_DAY);
  });

  test('the time dialog opens on the picked day', () => {
    renderPicker('datetime');

    pickInDialog(PICKED_DAY);

    expect(openDialog).toHaveBeenLastCalledWith(expect.objectContaining({ mode: 'time', value: PICKED_DAY }));
  });

  test('a date and time is reported once, after both dialogs', () => {
    const { onChange } = renderPicker('datetime');

    pickInDialog(PICKED_DAY);
    pickInDialog(PICKED_TIME);

    expect(jest.mocked(onChange).mock.calls).toEqual([[PICKED_TIME]]);
  });

  test('cancelling the time dialog reports no value', () => {
    const { onChange, onDismiss } = renderPicker('datetime');
    pickInDialog(PICKED_DAY);

    openDialog.mock.lastCall?.[0].onDismiss?.();

    expect(onDismiss).toHaveBeenCalled();
    expect(onChange).not.toHaveBeenCalled();
  });

  test('a re-render with new callbacks does not reopen the dialog', () => {
    const props = renderPicker('datetime');

    screen.rerender(<Picker {...props} onChange={jest.fn()} onDismiss={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
}
