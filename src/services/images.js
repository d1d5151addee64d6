// Logos and signatures are files beside the database, stored by name only
// because the app's folder moves when iOS updates it. A file is written before
// the commit that names it and deleted after the commit that drops it. In
// between it is listed as loose, so that no crash can leave a stray for good.
import {ensure, ignore, withCode} from '~domain/errors';
import {newId} from '~domain/ids';
import {imageType, imageUri} from '~domain/images';

export const imagePath = (database, name) =>
  `${database.folder()}/images/${name}`;

/** The image as a data URI, or null when it has no name or no readable file. */
export const readImage = async ({database, device}, name) =>
  name
    ? device.files.read(imagePath(database, name)).then(imageUri, () => null)
    : null;

const sweep = async ({database, device}) => {
  const loose = await database.read(({looseImages}) => looseImages.all());
  for (const {name} of loose.filter(image => !image.inUse)) {
    await device.files.remove(imagePath(database, name));
  }
  if (loose.length > 0) {
    await database.housekeep(({looseImages}) =>
      looseImages.remove(loose.map(image => image.name)),
    );
  }
};

export const sweepImages = app => app.fileQueue(() => sweep(app)).catch(ignore);

/** Writes the image, then calls `commit` with the name to store. */
export const withNewImage = (app, base64, commit) =>
  app.fileQueue(async () => {
    const {database, device} = app;
    ensure(imageType(base64), 'imageUnreadable');
    const name = `${newId()}.${imageType(base64)}`;
    try {
      await database.housekeep(({looseImages}) => looseImages.add(name));
      await device.files.write(imagePath(database, name), base64);
      return await commit(name);
    } catch (error) {
      throw withCode(error, 'saveFailed');
    } finally {
      await sweep(app).catch(ignore);
    }
  });
