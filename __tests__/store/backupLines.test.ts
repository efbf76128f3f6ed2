import fc from 'fast-check';
import {gunzipSync} from 'node:zlib';
import {FILE_CHUNK_BYTES, MOST_LINE_BYTES} from '../../store/backup/backupFormat';
import {fromUtf8, LineReader} from '../../store/backup/LineReader';
import {LineWriter} from '../../store/backup/LineWriter';

async function written(lines: string[]) {
  const chunks = [];
  const writer = new LineWriter({append: async bytes => chunks.push(bytes)});
  for (const line of lines) {
    await writer.write(line);
  }
  await writer.finish();
  return Buffer.concat(chunks);
}

async function linesIn(file: Buffer) {
  const read = async (from, length) => file.subarray(from, from + length);
  const reader = new LineReader({sizeBytes: file.length, read});
  const lines = [];
  for (let line = await reader.next(); line; line = await reader.next()) {
    lines.push(fromUtf8(line));
  }
  return lines;
}

async function expectReadBack(lines: string[]) {
  const file = await written(lines);
  const unpacked = gunzipSync(file);
  expect(unpacked.toString()).toBe(lines.map(line => `${line}\n`).join(''));
  expect(await linesIn(file)).toEqual(lines);
  expect(await linesIn(unpacked)).toEqual(lines);
}

test('any lines of JSON come back, from zlib and from the app, packed or not', async () => {
  const line = fc
    .tuple(fc.string({unit: 'binary', maxLength: 20}), fc.nat(1000))
    .map(([text, times]) => JSON.stringify(text.repeat(times)));
  await fc.assert(fc.asyncProperty(fc.array(line, {minLength: 1}), expectReadBack), {
    seed: 1,
    numRuns: 40,
    endOnFailure: true,
  });
});

test('the longest line of the rarest bytes fits, and a longer one is refused', async () => {
  const rare = (bytes: number) => '~'.repeat(bytes);
  await expectReadBack([rare(0.6 * FILE_CHUNK_BYTES), rare(MOST_LINE_BYTES)]);
  await expect(written([rare(MOST_LINE_BYTES + 1)])).rejects.toThrow('oversized');
});
