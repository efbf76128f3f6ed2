import {launchApp, tonesOffBy} from '../support/phoneApp';

test('no Modal is ever under the share sheet on iOS, where it could stay up for good', async () => {
  const {phone, screen, open, tap, play} = await launchApp();
  for (const cents of [0, 5]) {
    await tap('Start');
    await play(tonesOffBy(cents));
    await tap('Stop');
    await tap('Back');
  }
  await open('Trends');
  await tap('Share this period');
  const modals = screen().root.findAll(({type}) => type === 'Modal');
  expect(modals.length).toBe(phone.os === 'ios' ? 0 : 1);

  phone.shareSheet.mockReturnValue(new Promise(() => {}));
  await tap('Share');
  expect(phone.shareSheet).toHaveBeenCalledTimes(1);
  expect(screen().queryAllByTestId('period-text').length).toBe(0);
});
