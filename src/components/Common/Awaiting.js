import {useIsFocused} from '@react-navigation/native';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useLocale} from '~context/locale';
import {useErrorText} from '~hooks/useErrorText';
import {useIsLate} from '~hooks/useIsLate';
import {useColors} from '~theme';
import BlankState from './BlankState';

const Spinner = () => {
  const {t} = useLocale();
  const colors = useColors();
  const isLate = useIsLate();
  return (
    isLate && (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.text}
        style={styles.spinner}
      />
    )
  );
};

/** Stays blank on a screen that is leaving because its record was just deleted. */
const Failure = ({error, retry}) => {
  const {t} = useLocale();
  const errorText = useErrorText();
  return (
    useIsFocused() && (
      <BlankState
        icon="alert-circle-outline"
        tone="red"
        title={errorText(error)}
        action={
          error.code !== 'notFound' && {
            label: t('common.retry'),
            onPress: retry,
          }
        }
      />
    )
  );
};

/** Stands in for what a `read` has not delivered: a spinner, or its error. */
const Awaiting = ({read}) => (read.error ? <Failure {...read} /> : <Spinner />);

const styles = StyleSheet.create({
  spinner: {padding: 48},
});

export default Awaiting;
