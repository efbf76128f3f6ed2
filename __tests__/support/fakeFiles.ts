const CACHES = '/caches';

/** The native halves of the file system and the document picker, written from their sources. */
export function createFakeFiles() {
  const folders = new Set([CACHES]);
  const files = {
    contents: new Map<string, Buffer>(),
    /** What the player picks. Null is Cancel. */
    toPick: null as Buffer | null,
    /** The picker reports no size for some providers. */
    reportsSize: true,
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

  const RNDocumentPicker = {
    async pick() {
      if (!files.toPick) {
        throw Object.assign(new Error('user canceled'), {code: 'OPERATION_CANCELED'});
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
