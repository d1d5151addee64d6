import {accept, settingsSchema} from '~domain/schemas';
import {sweepImages, withNewImage} from './images';

/** `newLogo` is base64. To remove the logo, change `logoName` to null. */
export const saveSettings = async (app, {newLogo, ...changes}) => {
  const commit = logo =>
    app.database.write(async ({settings}) => {
      const saved = accept(settingsSchema, {
        ...(await settings.get()),
        ...changes,
        ...logo,
      });
      await settings.save(saved);
      return saved;
    });
  if (newLogo) {
    return withNewImage(app, newLogo, logoName => commit({logoName}));
  }
  const saved = await commit();
  await sweepImages(app);
  return saved;
};
