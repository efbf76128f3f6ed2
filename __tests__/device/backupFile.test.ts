import {bootPhone} from '../support/nativeFakes';

const BYTES = Uint8Array.from({length: 1000}, (_, index) => (index * 7) % 256);

function boot() {
  const phone = bootPhone();
  return {phone, ...require('../../device/backupFile')};
}

test('a backup is written in parts, shared as a file, and stays until the next need', async () => {
  const {phone, createOutgoingFile, removeWorkingFiles} = boot();
  for (const name of ['first.backup', 'second.backup']) {
    const file = await createOutgoingFile(name);
    await file.append(BYTES.subarray(0, 301));
    await file.append(BYTES.subarray(301));
    expect(await file.handOver()).toBe(true);
  }
  const path = '/caches/backup/second.backup';
  expect(JSON.stringify(phone.shareSheet.mock.lastCall)).toContain(`"file://${path}"`);
  expect([...phone.files.contents]).toEqual([[path, Buffer.from(BYTES)]]);
  await removeWorkingFiles();
  expect(phone.files.contents.size).toBe(0);
});

test('backing out of the share sheet or the picker is no failure', async () => {
  const {phone, createOutgoingFile, pickIncomingFile} = boot();
  phone.shareSheet.mockResolvedValue({success: false, message: ''});
  expect(await (await createOutgoingFile('one.backup')).handOver()).toBe(false);
  expect(await pickIncomingFile()).toBeNull();
});

test.each([true, false])(
  'a picked file is read from a copy (size given: %s)',
  async reportsSize => {
    const {phone, pickIncomingFile} = boot();
    Object.assign(phone.files, {toPick: Buffer.from(BYTES), reportsSize});
    const file = await pickIncomingFile();
    expect(file.sizeBytes).toBe(1000);
    expect([...(await file.read(998, 2)), ...(await file.read(0, 2))]).toEqual([74, 81, 0, 7]);
    await file.close();
    expect(phone.files.contents.size).toBe(0);
  },
);
