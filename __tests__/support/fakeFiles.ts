const CACHES = '/caches';

/** The native halves of the file system and the document picker, written from their sources. */
export function createFakeFiles(os: string) {
  const folders = new Set([CACHES]);
  const files = {
    contents: new Map<string, Buffer>(),
    /** What the player picks. Null is Cancel. */
    toPick: null as Buffer | null,
    /** The picker reports no size for some providers. */
    reportsSize: true,
    /** The player's answer to "save as". `unwritable` is a place that takes no bytes. */
    answerSave: async (): Promise<'save' | 'cancel' | 'unwritable'> => 'save',
    /** The files that were saved outside the app, by name. */
    saved: new Map<string, Buffer>(),
  };
  const {contents} = files;

  function bytesAt(path: string) {
    if (!contents.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return contents.get(path);
  }

  function put(path: string, bytes: Buffer) {
    if (!folders.has(path.slice(0, path.lastIndexOf('/')))) {
      throw new Error(`ENOENT: ${path}`);
    }
    contents.set(path, bytes);
  }

  const ReactNativeFs = {
    getConstants: () => ({CachesDirectoryPath: CACHES}),
    exists: async path => folders.has(path) || contents.has(path),
    mkdir: async path => folders.add(path),
    stat: async path => ({size: bytesAt(path).length}),
    async unlink(path) {
      if (!folders.delete(path)) {
        throw new Error('File does not exist');
      }
      [...contents.keys()].filter(key => key.startsWith(path)).forEach(key => contents.delete(key));
    },
    async moveFile(from, to) {
      put(to, bytesAt(from));
      contents.delete(from);
    },
    appendFile: async (path, base64) =>
      put(
        path,
        Buffer.concat([contents.get(path) ?? Buffer.alloc(0), Buffer.from(base64, 'base64')]),
      ),
    async read(path, length, position) {
      // Android's stream gives −1 there, which its encoder throws on.
      if (position >= bytesAt(path).length) {
        throw new Error('ArrayIndexOutOfBoundsException');
      }
      return bytesAt(path).toString('base64', position, position + length);
    },
  };

  const cancelled = () => Object.assign(new Error('user canceled'), {code: 'OPERATION_CANCELED'});
  let exported;

  async function askWhereToSave({sourceUris: [uri], fileName}) {
    const answer = await files.answerSave();
    if (answer === 'cancel') {
      throw cancelled();
    }
    const path = decodeURI(uri).replace('file://', '');
    exported = {path, answer, name: os === 'ios' ? path.split('/').pop() : fileName};
  }

  const RNDocumentPicker = {
    /** Android asks in one call and copies in another. iOS does both in the second. */
    async saveDocument(options) {
      if (!options.mimeType) {
        throw new Error('MIME type could not be determined from the URI');
      }
      await askWhereToSave(options);
      return {uri: 'content://drive/1'};
    },
    async writeDocuments(options) {
      if (os === 'ios') {
        await askWhereToSave(options);
      }
      const {path, answer, name} = exported;
      if (answer === 'unwritable') {
        return [{name, error: 'No output stream found for destination file'}];
      }
      files.saved.set(name, bytesAt(path));
      if (os === 'ios' && !options.copy) {
        contents.delete(path);
      }
      return [{name, error: null}];
    },
    async pick() {
      if (!files.toPick) {
        throw cancelled();
      }
      const size = files.reportsSize ? files.toPick.length : null;
      return [
        {uri: 'content://mail/1', name: 'ATT 0001.bin', type: 'application/octet-stream', size},
      ];
    },
    async keepLocalCopy({files: [{uri, fileName}]}) {
      const path = `${CACHES}/new folder/${fileName}`;
      contents.set(path, files.toPick);
      return [{status: 'success', sourceUri: uri, localUri: `file://${encodeURI(path)}`}];
    },
  };

  return {files, nativeModules: {ReactNativeFs, RNDocumentPicker}};
}
