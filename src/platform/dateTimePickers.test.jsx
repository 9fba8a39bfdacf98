import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const laterDate = new Date(2027, 10, 15);
const props = {
  mode: 'date',
  value: new Date(2027, 10, 1),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('passes the chosen date to the latest callback', () => {
    render(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);
    screen.rerender(<AndroidDateTimePicker {...props} />);

    getDialogOptions().onValueChange({}, laterDate);

    expect(props.onConfirm).toHaveBeenCalledWith(laterDate);
  });

  test('cancels when the dialog is dismissed', () => {
    render(<AndroidDateTimePicker {...props} />);

    getDialogOptions().onDismiss();

    expect(props.onCancel).toHaveBeenCalled();
  });

  test('does not reopen the dialog when its parent renders again', () => {
    render(<AndroidDateTimePicker {...props} />);

    screen.rerender(<AndroidDateTimePicker {...props} value={laterDate} onCancel={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  test('confirms the chosen date only when Done is pressed', () => {
    render(<IosDateTimePicker {...props} />);

    fireEvent(screen.getByLabelText('Choose a date'), 'valueChange', {}, laterDate);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([[laterDate]]);
  });

  test('confirms the minimum date when the initial value is earlier', () => {
    render(<IosDateTimePicker {...props} minimumDate={laterDate} />);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm).toHaveBeenCalledWith(laterDate);
  });

  test('cancels when Cancel is pressed', () => {
    render(<IosDateTimePicker {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalled();
  });
});
