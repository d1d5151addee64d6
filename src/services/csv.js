import {toBase64} from '~domain/base64';
import {strToU8} from 'fflate';
import {dayOf} from '~domain/dates';
import {ensure} from '~domain/errors';
import {safeFileName} from '~domain/text';
import {csvHeader, csvRows} from '~export/csv';
import {makeOutboxFile, share} from './outbox';
import {forEachPage} from './pages';

const ROWS_AT_A_TIME = 200;

/** Writes every document that `filter` matches, a page at a time, and shares it. */
export const shareCsv = async (app, {filter, onProgress}) => {
  const {database, device} = app;
  const [total, {name, csvStyle}] = await database.read(
    async ({documentLists, settings}) => [
      await documentLists.count(filter),
      await settings.get(),
    ],
  );
  ensure(total > 0, 'nothingToExport');

  const writeTo = async path => {
    const base64 = text => toBase64(strToU8(text));
    let done = 0;
    await device.files.write(path, base64(csvHeader(csvStyle)));
    await forEachPage(
      query => database.read(({documentLists}) => documentLists.page(query)),
      {...filter, limit: ROWS_AT_A_TIME},
      async rows => {
        await device.files.append(path, base64(csvRows(rows, csvStyle)));
        done += rows.length;
        onProgress?.(done / total);
      },
    );
  };

  const subject = `${dayOf(device.clock.now())} ${name}`;
  const file = {name: safeFileName(subject, 'csv'), errorCode: 'fileFailed'};
  const path = await makeOutboxFile(app, file, writeTo);
  return share(app, {path, mimeType: 'text/csv', subject});
};
