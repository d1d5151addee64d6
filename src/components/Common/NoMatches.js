import {useLocale} from '~context/locale';
import BlankState from './BlankState';

const NoMatches = ({onClear}) => {
  const {t} = useLocale();
  return (
    <BlankState
      icon="magnify"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={{label: t('noMatches.showAll'), onPress: onClear}}
    />
  );
};

export default NoMatches;
