import {fromBase64} from '~domain/base64';
import {makeOutboxFile} from '../outbox';
import {readVaults, vaultFolder} from '../vaults';
import {shareZip} from './backUp';
import {createZipWriter} from './zipWriter';

const PART_BYTES = 192 * 1024;

/**
 * Shares a database that will not open, byte for byte. It goes in a zip with
 * its write-ahead log, which may hold the latest commits.
 */
export const shareRawData = async app => {
  const {files} = app.device;
  const name = 'Quotebelt database.zip';
  const writeTo = async target => {
    const folder = vaultFolder((await readVaults(app)).current);
    const zip = await createZipWriter(files, target);
    const names = await files.list(folder);
    for (const file of names.filter(found => found.includes('.db'))) {
      const source = `${folder}/${file}`;
      const size = await files.size(source);
      const push = zip.start(file, {});
      for (let position = 0; position < size; position += PART_BYTES) {
        const length = Math.min(PART_BYTES, size - position);
        await push(fromBase64(await files.read(source, {position, length})));
      }
      await push(new Uint8Array(0), true);
    }
    await zip.finish();
  };
  const file = {name, errorCode: 'fileFailed'};
  return shareZip(app, {name, path: await makeOutboxFile(app, file, writeTo)});
};
