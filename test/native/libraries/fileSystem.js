// @dr.pogodin/react-native-fs
import {dirname} from 'node:path';
import {isIos, phone} from './phone';

const FOLDER_MARK = '.folder';

const isThere = path =>
  phone.disk.has(path) || phone.disk.paths(`${path}/`).length > 0;
const need = path => {
  if (!isThere(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return path;
};
const read = async (path, length, position, encoding) =>
  Buffer.from(phone.disk.get(path, {position, length})).toString(encoding);

export default {
  __esModule: true,
  get DocumentDirectoryPath() {
    return `${phone.root}/Documents`;
  },
  get CachesDirectoryPath() {
    return `${phone.root}/Caches`;
  },
  exists: async path => isThere(path),
  mkdir: async path =>
    phone.disk.set(`${path}/${FOLDER_MARK}`, Buffer.alloc(0)),
  readdir: async path =>
    phone.disk.list(need(path)).filter(name => name !== FOLDER_MARK),
  stat: async path => ({size: phone.disk.size(path)}),
  read,
  readFile: (path, encoding) => read(path, Infinity, 0, encoding),
  writeFile: async (path, text, encoding) => {
    need(dirname(path));
    phone.disk.set(path, Buffer.from(text, encoding));
  },
  appendFile: async (path, text, encoding) =>
    phone.disk.append(path, Buffer.from(text, encoding)),
  unlink: async path => phone.disk.remove(need(path)),
  moveFile: async (from, to) => {
    need(dirname(to));
    if (isIos() && isThere(to)) {
      throw new Error('An item with the same name already exists');
    }
    phone.disk.move(from, to);
  },
};
