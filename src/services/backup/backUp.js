import {fromBase64} from '~domain/base64';
import {strToU8} from 'fflate';
import * as format from '~domain/backupFormat';
import {momentOf} from '~domain/dates';
import {imageType} from '~domain/images';
import {fieldsOf} from '~domain/schemas';
import {imagePath} from '../images';
import {makeOutboxFile, share} from '../outbox';
import {forEachPage} from '../pages';
import {ensureWithinLimits} from './zipReader';
import {createZipWriter} from './zipWriter';

const withDocuments = async ({documents}, entries) => {
  const found = await documents.withSerials(
    entries[0].serial,
    entries[entries.length - 1].serial,
  );
  const records = new Map(
    found.map(document => [
      document.serial,
      {
        ...fieldsOf(format.documentRecord, document),
        payments: document.payments.filter(payment =>
          format.isListedWith(document, payment),
        ),
      },
    ]),
  );
  return entries.map(entry => ({
    ...entry,
    document: records.get(entry.serial) ?? null,
  }));
};

/** Refuses to grow past what a restore would accept. */
const createArchive = async ({database, device: {files}}, path) => {
  const zip = await createZipWriter(files, path);
  const images = new Set();
  let entries = 0;
  let bytes = 0;

  const add = (name, content, options) => {
    entries += 1;
    bytes += content.length;
    ensureWithinLimits({entries, bytes, largest: content.length});
    return zip.start(name, options)(content, true);
  };

  /** An image that is gone is left out. One that will not read stops the backup. */
  const readIfThere = file =>
    files.read(file).catch(async error => {
      if ((await files.size(file)) !== null) {
        throw error;
      }
    });

  return {
    images,
    finish: zip.finish,
    addJson: (name, value) =>
      add(name, strToU8(JSON.stringify(value)), {compress: true}),
    addImages: async names => {
      for (const name of names) {
        const base64 =
          !images.has(name) && (await readIfThere(imagePath(database, name)));
        if (base64 && imageType(base64)) {
          images.add(name);
          await add(format.imageFile(name), fromBase64(base64), {});
        }
      }
    },
  };
};

const writeBackup = async (repositories, archive, {createdAt, onProgress}) => {
  const settings = await repositories.settings.get();
  const lastSerial = await repositories.numbers.lastSerial();
  const files = {};
  await archive.addImages(format.imagesIn([{details: settings}]));
  for (const list of format.LISTS) {
    files[list] = 0;
    await forEachPage(
      repositories[list].page,
      {limit: format.RECORDS_PER_FILE},
      async rows => {
        const isRegister = list === 'numbers';
        const records = isRegister
          ? await withDocuments(repositories, rows)
          : rows;
        files[list] += 1;
        await archive.addJson(format.pageFile(list, files[list]), records);
        await archive.addImages(format.imagesIn(records));
        onProgress?.(isRegister ? rows[0].serial / lastSerial : 0);
      },
    );
  }
  await archive.addJson(format.MANIFEST_FILE, {
    app: format.BACKUP_APP,
    format: format.BACKUP_FORMAT,
    createdAt,
    files,
    imageCount: archive.images.size,
    settings,
    series: await repositories.series.all(),
    seriesStarts: await repositories.series.allStarts(),
  });
  await archive.finish();
};

/** Holds the database's queue throughout, so the file shows one moment. */
export const makeBackup = async (app, {onProgress} = {}) => {
  const createdAt = momentOf(app.device.clock.now());
  const name = `Quotebelt backup ${createdAt.slice(0, 10)}.zip`;
  const path = await makeOutboxFile(
    app,
    {name, errorCode: 'fileFailed'},
    async target => {
      const archive = await createArchive(app, target);
      await app.database.read(repositories =>
        writeBackup(repositories, archive, {createdAt, onProgress}),
      );
    },
  );
  return {path, name, createdAt};
};

export const shareZip = (app, {path, name}) =>
  share(app, {path, mimeType: 'application/zip', subject: name});
