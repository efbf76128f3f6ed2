import {bootPhone} from '../support/nativeFakes';

function boot() {
  const {shareSheet} = bootPhone();
  return {shareSheet, shareText: require('../../device/sharing').shareText};
}

test('hands the text to the share sheet as it is', async () => {
  const {shareSheet, shareText} = boot();
  expect(await shareText('70.0 % <in tune> & F♯5')).toBe('offered');
  expect(shareSheet.mock.calls[0][0].message).toBe('70.0 % <in tune> & F♯5');
});

test('cancelling is no error', async () => {
  const {shareSheet, shareText} = boot();
  shareSheet.mockResolvedValue({success: false, message: 'CANCELED'});
  expect(await shareText('text')).toBe('offered');
});

test('a failure is passed on', async () => {
  const {shareSheet, shareText} = boot();
  shareSheet.mockRejectedValue(new Error('not_available'));
  await expect(shareText('text')).rejects.toThrow('not_available');
});
