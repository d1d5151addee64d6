import {toBase64, fromBase64} from '~domain/base64';

const lengthOf = parts => parts.reduce((sum, part) => sum + part.length, 0);

const sliceOf = (parts, position, length) => {
  const bytes = new Uint8Array(Math.min(length, lengthOf(parts) - position));
  let start = -position;
  for (const part of parts) {
    if (start < bytes.length && start + part.length > 0) {
      const piece = part.subarray(Math.max(0, -start), bytes.length - start);
      bytes.set(piece, Math.max(0, start));
    }
    start += part.length;
  }
  return bytes;
};

/**
 * A phone's storage, in memory. A file is a list of byte arrays or, for an open
 * database, a function that returns its bytes.
 */
export const createDisk = (entries = [], onChange = () => {}) => {
  const contents = new Map(entries.map(([path, bytes]) => [path, [bytes]]));
  const partsOf = path => {
    const content = contents.get(path);
    if (!content) {
      throw new Error(`ENOENT: ${path}`);
    }
    return typeof content === 'function' ? [content()] : content;
  };
  const disk = {
    has: path => contents.has(path),
    paths: (prefix = '') =>
      [...contents.keys()].filter(path => path.startsWith(prefix)),
    size: path => lengthOf(partsOf(path)),
    get: (path, {position = 0, length = Infinity} = {}) =>
      sliceOf(partsOf(path), position, length),
    set: (path, content) => {
      contents.set(path, typeof content === 'function' ? content : [content]);
      onChange(path);
    },
    append: (path, bytes) => {
      partsOf(path).push(bytes);
      onChange(path);
    },
    move: (from, to) => {
      contents.set(to, partsOf(from));
      onChange(to);
      disk.remove(from);
    },
    /** Removes a file, or a folder with all that it holds. */
    remove: path =>
      [path, ...disk.paths(`${path}/`)].forEach(found => {
        contents.delete(found);
        onChange(found);
      }),
    list: folder => [
      ...new Set(
        disk
          .paths(`${folder}/`)
          .map(path => path.slice(folder.length + 1).split('/')[0]),
      ),
    ],
    copy: () => createDisk(disk.paths().map(path => [path, disk.get(path)])),
  };
  return disk;
};

export const createFiles = disk => ({
  read: async (path, range) => toBase64(disk.get(path, range)),
  write: async (path, base64) => disk.set(path, fromBase64(base64)),
  append: async (path, base64) => disk.append(path, fromBase64(base64)),
  size: async path => (disk.has(path) ? disk.size(path) : null),
  list: async folder => disk.list(folder),
  remove: async path => disk.remove(path),
});
