import {bootPhone} from '../support/nativeFakes';

const BYTES = Uint8Array.from({length: 1000}, (_, index) => (index * 7) % 256);

function boot() {
  const phone = bootPhone();
  return {phone, ...require('../../device/backupFile')};
}

test('a backup is written in parts, saved where the player says, and stays until the next need', async () => {
  const {phone, createOutgoingFile, removeWorkingFiles} = boot();
  for (const name of ['first.backup', 'second.backup']) {
    const file = await createOutgoingFile(name);
    await file.append(BYTES.subarray(0, 301));
    await file.append(BYTES.subarray(301));
    expect(await file.handOver()).toBe(true);
  }
  const path = '/caches/backup/second.backup';
  expect([...phone.files.saved]).toEqual([
    ['first.backup', Buffer.from(BYTES)],
    ['second.backup', Buffer.from(BYTES)],
  ]);
  expect([...phone.files.contents]).toEqual([[path, Buffer.from(BYTES)]]);
  await removeWorkingFiles();
  expect(phone.files.contents.size).toBe(0);
});

test('a part of any length and any bytes is written as it is', async () => {
  const {phone, createOutgoingFile} = boot();
  const long = Buffer.alloc(300_001, BYTES);
  await (await createOutgoingFile('long.backup')).append(long);
  expect(phone.files.contents.get('/caches/backup/long.backup').equals(long)).toBe(true);
});

test('backing out of saving or picking is no failure', async () => {
  const {phone, createOutgoingFile, pickIncomingFile} = boot();
  phone.files.answerSave = async () => 'cancel';
  expect(await (await createOutgoingFile('one.backup')).handOver()).toBe(false);
  expect(await pickIncomingFile()).toBeNull();
});

test('a copy that failed is not taken for a save', async () => {
  const {phone, createOutgoingFile} = boot();
  phone.files.answerSave = async () => 'unwritable';
  await expect((await createOutgoingFile('one.backup')).handOver()).rejects.toThrow('No output');
});

test('a backup that is finished in the background waits for the player', async () => {
  const {phone, createOutgoingFile} = boot();
  const file = await createOutgoingFile('one.backup');
  await file.append(BYTES);
  phone.setAppState('background');
  const handingOver = file.handOver();
  await new Promise(resolve => setImmediate(resolve));
  expect(phone.files.saved.size).toBe(0);
  phone.setAppState('active');
  expect(await handingOver).toBe(true);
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
