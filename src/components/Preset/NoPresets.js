import {BlankState} from '~components/Common';
import {useLocale} from '~context/locale';

const NoPresets = () => {
  const {t} = useLocale();
  return (
    <BlankState
      icon="bookmark-multiple-outline"
      title={t('presets.emptyTitle')}
      message={t('presets.emptyMessage')}
    />
  );
};

export default NoPresets;
