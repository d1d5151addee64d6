import {toBase64} from '~domain/base64';
import {Zip, ZipDeflate, ZipPassThrough} from 'fflate';
import {failAs} from '~domain/errors';

const FLUSH_BYTES = 128 * 1024;
const WRITE_BYTES = 192 * 1024;

/** Writes a zip file as it grows. At most one small batch waits in memory. */
export const createZipWriter = async (files, path) => {
  let waiting = [];
  let waitingBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    waiting.push(chunk);
    waitingBytes += chunk.length;
  });

  const flush = async () => {
    const batch = new Uint8Array(waitingBytes);
    let offset = 0;
    for (const chunk of waiting) {
      batch.set(chunk, offset);
      offset += chunk.length;
    }
    waiting = [];
    waitingBytes = 0;
    for (let at = 0; at < batch.length; at += WRITE_BYTES) {
      const part = toBase64(batch.subarray(at, at + WRITE_BYTES));
      await files.append(path, part).catch(failAs('fileFailed'));
    }
  };

  await files.write(path, '');
  return {
    /** Starts an entry, and returns a function that takes its bytes in parts. */
    start: (name, {compress}) => {
      const entry = compress
        ? new ZipDeflate(name, {level: 1})
        : new ZipPassThrough(name);
      zip.add(entry);
      return async (bytes, isLast) => {
        entry.push(bytes, isLast);
        if (waitingBytes >= FLUSH_BYTES) {
          await flush();
        }
      };
    },

    finish: () => {
      zip.end();
      return flush();
    },
  };
};
