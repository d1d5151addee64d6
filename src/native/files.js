// The app names files as 'documents/…' or 'cache/…' and never stores where
// those folders are. Contents are base64, as the native side takes them.
import * as fs from '@dr.pogodin/react-native-fs';

const absolutePath = path =>
  path.replace(/^(documents|cache)/, root =>
    root === 'cache' ? fs.CachesDirectoryPath : fs.DocumentDirectoryPath,
  );

export const fileUrl = path =>
  `file://${absolutePath(path).split('/').map(encodeURIComponent).join('/')}`;

/** Creates the folder that a file goes in, and returns its absolute path. */
export const makeFolderFor = async path => {
  const folder = absolutePath(path.slice(0, path.lastIndexOf('/')));
  await fs.mkdir(folder);
  return folder;
};

const ifThere = (action, otherwise) => async path =>
  (await fs.exists(absolutePath(path)))
    ? action(absolutePath(path))
    : otherwise;

export const files = {
  read: (path, range) =>
    range
      ? fs.read(absolutePath(path), range.length, range.position, 'base64')
      : fs.readFile(absolutePath(path), 'base64'),

  write: async (path, base64) => {
    await makeFolderFor(path);
    await fs.writeFile(absolutePath(path), base64, 'base64');
  },

  append: (path, base64) => fs.appendFile(absolutePath(path), base64, 'base64'),

  size: ifThere(async path => Number((await fs.stat(path)).size), null),

  list: ifThere(path => fs.readdir(path), []),

  remove: ifThere(path => fs.unlink(path)),
};

/** Takes over a file that a library wrote. iOS refuses to move onto another. */
export const moveInto = async (path, absoluteSource) => {
  await makeFolderFor(path);
  await files.remove(path);
  await fs.moveFile(absoluteSource, absolutePath(path));
};
