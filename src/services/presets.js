import {newId} from '~domain/ids';
import {accept, presetSchema} from '~domain/schemas';

/** Without an id, it replaces the preset for the same thing or adds a new one. */
export const savePreset = ({database}, input) =>
  database.write(async ({presets}) => {
    const id = input.id ?? (await presets.idOfTwin(input)) ?? newId();
    await presets.save([accept(presetSchema, {...input, id})]);
    return id;
  });
