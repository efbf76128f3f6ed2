import {spawnSync, type SpawnSyncOptions} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

export const ROOT = join(__dirname, '../..');
export const BIN = join(ROOT, 'cli/bin.mjs');

/** A folder that lasts for one test file, and the real command, run inside it. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'command-line-'));
  afterAll(() => rmSync(folder, {recursive: true}));

  function write(name: string, content: Uint8Array | string): string {
    writeFileSync(join(folder, name), content);
    return name;
  }

  function run(args: string[], options: SpawnSyncOptions = {}) {
    const {status, stdout, stderr} = spawnSync(process.execPath, [BIN, ...args], {
      cwd: folder,
      ...options,
    });
    return {status, stdout: String(stdout), stderr: String(stderr)};
  }

  return {folder, write, run};
}

export const linesOf = (text: string): string[] => text.split('\n').slice(0, -1);
export const reportsOf = (stdout: string) => linesOf(stdout).map(line => JSON.parse(line));
