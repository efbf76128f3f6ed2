import {bootPhone} from '../support/nativeFakes';

const TODAY = new Date(2027, 0, 6);
const CHOSEN = new Date(2027, 1, 14);

test('gives the chosen day to the newest handler, and is not reopened by a render', async () => {
  const phone = bootPhone();
  const {createElement} = require('react');
  const {act, fireEvent, render} = require('@testing-library/react-native/pure');
  const {DatePicker} = require('../../device/DatePicker');
  let closeDialog;
  phone.dateDialog.mockReturnValue(new Promise(resolve => (closeDialog = resolve)));
  const picker = onPick =>
    createElement(DatePicker, {
      label: 'Deadline',
      value: TODAY,
      minimumDate: TODAY,
      dark: true,
      locale: 'de',
      onPick,
      onCancel: () => {},
    });

  const [oldHandler, newHandler] = [jest.fn(), jest.fn()];
  const screen = render(picker(oldHandler));
  screen.rerender(picker(newHandler));
  const choice = {timestamp: CHOSEN.getTime(), utcOffset: 0};
  if (phone.os === 'android') {
    await act(async () => closeDialog({action: 'dateSetAction', ...choice}));
    expect(phone.dateDialog).toHaveBeenCalledTimes(1);
  } else {
    fireEvent(screen.getByLabelText('Deadline'), 'change', {nativeEvent: choice});
  }
  expect(newHandler.mock.calls).toEqual([[CHOSEN]]);
  expect(oldHandler).not.toHaveBeenCalled();
});
