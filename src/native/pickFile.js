import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {ensure, withCode} from '~domain/errors';
import {moveInto} from './files';

const copy = async (uri, path) => {
  const [result] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  ensure(result.status === 'success', 'fileUnreadable');
  await moveInto(
    path,
    decodeURIComponent(result.localUri.replace(/^file:\/*/, '/')),
  );
};

/**
 * Returns `{size, copyTo}`, or null if the user cancels. Any type of file is
 * offered, because mail and cloud apps label zip files in many ways.
 */
export const pickFile = async () => {
  try {
    const [{uri, size}] = await pick();
    return {size: size ?? 0, copyTo: path => copy(uri, path)};
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw withCode(error, 'fileUnreadable');
  }
};
