import {useCallback, useState} from 'react';
import {ActionButton, SearchPage} from '~components/Common';
import NoPresets from '~components/Preset/NoPresets';
import PresetRow from '~components/Preset/PresetRow';
import {useLocale} from '~context/locale';
import {usePages} from '~hooks/useRead';

const PresetsScreen = ({navigation}) => {
  const {t} = useLocale();
  const [search, setSearch] = useState('');
  const openForm = useCallback(
    preset => navigation.navigate('PresetForm', {preset}),
    [navigation],
  );
  const renderRow = useCallback(
    preset => <PresetRow preset={preset} onPress={openForm} />,
    [openForm],
  );
  return (
    <SearchPage
      title={t('presets.title')}
      searchLabel={t('presets.search')}
      search={search}
      onSearch={setSearch}
      read={usePages('presets', {search})}
      renderRow={renderRow}
      empty={<NoPresets />}
      buttons={
        <ActionButton icon="plus" label={t('presets.new')} onPress={openForm} />
      }
    />
  );
};

export default PresetsScreen;
