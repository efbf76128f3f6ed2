import {access, constants, stat} from 'node:fs/promises';
import {getSystemErrorMap} from 'node:util';
import {Refusal} from './refusal';

/** Refuses all but an ordinary file that can be read. `content` is what it should hold, as "sound". */
export async function sizeOfUsableFile(path: string, content: string): Promise<number> {
  const file = await access(path, constants.R_OK)
    .then(() => stat(path))
    .catch(({errno = 0, message}: NodeJS.ErrnoException) => {
      throw new Refusal(getSystemErrorMap().get(errno)?.[1] ?? message);
    });
  if (!file.isFile()) {
    throw new Refusal(
      file.isDirectory()
        ? `is a folder, not a ${content} file`
        : `is a pipe or a device; save the ${content} as a file first`,
    );
  }
  if (file.size === 0) {
    throw new Refusal('is empty');
  }
  return file.size;
}
