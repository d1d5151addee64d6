// Reads single entries of a zip file through its directory. fflate's own
// readers do not serve here: one needs the whole file in memory, the streaming
// one can mistake an image's bytes for a header, and neither checks checksums.
import {fromBase64} from '~domain/base64';
import crc32 from 'crc-32';
import {Inflate, strFromU8} from 'fflate';
import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_GB,
  MAX_ENTRIES,
  MAX_ENTRY_BYTES,
} from '~domain/backupFormat';
import {ensure, failAs} from '~domain/errors';

const ENTRY_SIGNATURE = 0x04034b50;
const END_SIGNATURE = 0x06054b50;
const ENTRY_HEADER = 30;
const DIRECTORY_HEADER = 46;
const END_RECORD = 22;
const MAX_COMMENT = 0xffff;
// Room for an entry's name and extra fields, so that one read fetches it whole.
const HEADER_SLACK = 2048;
const DIRECTORY_WINDOW = 64 * 1024;
const INFLATE_STEP = 8 * 1024;
const STORED = 0;

export const ensureWithinLimits = ({entries, bytes, largest}) =>
  ensure(
    entries <= MAX_ENTRIES &&
      bytes <= MAX_BACKUP_BYTES &&
      largest <= MAX_ENTRY_BYTES,
    'backupTooLarge',
    {limit: MAX_BACKUP_GB},
  );

const fieldsOf = bytes => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    bytes,
    short: at => view.getUint16(at, true),
    long: at => view.getUint32(at, true),
    checksum: at => view.getInt32(at, true),
  };
};

const findDirectory = async (read, size) => {
  const tail = await read(Math.max(0, size - END_RECORD - MAX_COMMENT), size);
  let at = tail.bytes.length - END_RECORD;
  while (at >= 0 && tail.long(at) !== END_SIGNATURE) {
    at -= 1;
  }
  ensure(at >= 0, 'backupCut');
  return {count: tail.short(at + 10), start: tail.long(at + 16)};
};

const readDirectory = async (read, {count, start}) => {
  const entries = new Map();
  const sizes = {entries: 0, bytes: 0, largest: 0};
  let position = start;
  while (sizes.entries < count) {
    const {bytes, short, long, checksum} = await read(
      position,
      DIRECTORY_WINDOW + HEADER_SLACK,
    );
    let at = 0;
    while (sizes.entries < count && at < DIRECTORY_WINDOW) {
      const nameStart = at + DIRECTORY_HEADER;
      const nameEnd = nameStart + short(at + 28);
      const name = strFromU8(bytes.subarray(nameStart, nameEnd), true);
      const entry = {
        isStored: short(at + 10) === STORED,
        checksum: checksum(at + 16),
        packedSize: long(at + 20),
        size: long(at + 24),
        offset: long(at + 42),
      };
      entries.set(name.replace(/\\/g, '/'), entry);
      sizes.entries += 1;
      const size = Math.max(entry.size, entry.packedSize);
      sizes.bytes += size;
      sizes.largest = Math.max(sizes.largest, size);
      at = nameEnd + short(at + 30) + short(at + 32);
    }
    ensureWithinLimits(sizes);
    position += at;
  }
  return entries;
};

/** Stops as soon as the data outgrows the size that the directory declared. */
const inflate = (packed, size) => {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate(chunk => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  for (let at = 0; at < packed.length; at += INFLATE_STEP) {
    const end = at + INFLATE_STEP;
    stream.push(packed.subarray(at, end), end >= packed.length);
  }
  return bytes;
};

const readEntry = async (read, entry) => {
  const {bytes, short} = await read(
    entry.offset,
    entry.packedSize + HEADER_SLACK,
  );
  const start = ENTRY_HEADER + short(26) + short(28);
  const packed = bytes.subarray(start, start + entry.packedSize);
  const content = entry.isStored ? packed : inflate(packed, entry.size);
  ensure(
    content.length === entry.size && crc32.buf(content) === entry.checksum,
    'backupDamaged',
  );
  return content;
};

const asDamage = failAs('backupDamaged');

/** Returns the entries' `names`, and `entry(name)`, which has `read` if it exists. */
export const openZip = async (files, path) => {
  const size = await files.size(path);
  const read = async (position, length) => {
    ensure(position < size, 'backupCut');
    const range = {position, length: Math.min(length, size - position)};
    const base64 = await files
      .read(path, range)
      .catch(failAs('fileUnreadable'));
    return fieldsOf(fromBase64(base64));
  };
  ensure(
    size >= END_RECORD && (await read(0, 4)).long(0) === ENTRY_SIGNATURE,
    'notABackup',
  );
  const directory = await findDirectory(read, size);
  const entries = await readDirectory(read, directory).catch(asDamage);
  return {
    names: [...entries.keys()],
    entry: name =>
      entries.has(name) && {
        read: () => readEntry(read, entries.get(name)).catch(asDamage),
      },
  };
};
