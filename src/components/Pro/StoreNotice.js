import {Notice} from '~components/Common';
import {useLocale} from '~context/locale';
import {useErrorText} from '~hooks/useErrorText';

const ICONS = {
  owned: 'check-circle-outline',
  pending: 'clock-outline',
  cancelled: 'information-outline',
  none: 'information-outline',
};

/** Says how a request to the store ended. */
const StoreNotice = ({outcome: {error, status} = {}}) => {
  const {t} = useLocale();
  const errorText = useErrorText();
  if (error) {
    return (
      <Notice tone="red" icon="cloud-off-outline" text={errorText(error)} />
    );
  }
  return (
    status in ICONS && (
      <Notice icon={ICONS[status]} text={t(`pro.outcome.${status}`)} />
    )
  );
};

export default StoreNotice;
