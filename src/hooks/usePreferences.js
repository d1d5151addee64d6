import {useState} from 'react';
import {settingsPart} from '~domain/schemas';
import {useEntryForm} from './useEntryForm';
import {useJobs} from './useJobs';
import {useSession} from './useSession';

/** `{form, onSave}` for a page that edits the settings in `names` and `numbers`. */
export const usePreferences = (names, numbers = {}) => {
  const {settings} = useSession();
  const {saveSettings} = useJobs();
  const [schema] = useState(() =>
    settingsPart([...names, ...Object.keys(numbers)]),
  );
  const form = useEntryForm({
    schema,
    numbers,
    values: {...settings, newLogo: null},
  });
  const onSave = changes =>
    saveSettings({...changes, newLogo: form.getValues('newLogo')});
  return {form, onSave};
};
