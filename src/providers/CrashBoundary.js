import {Component, useEffect} from 'react';
import {ActionButton, BlankState, Page} from '~components/Common';
import {useDevice} from '~context/device';
import {useLocale} from '~context/locale';

const CrashPage = ({onRetry}) => {
  const {t} = useLocale();
  const {hideSplash} = useDevice();
  useEffect(() => {
    hideSplash();
  }, [hideSplash]);
  return (
    <Page
      title={t('app.name')}
      leading={null}
      buttons={<ActionButton label={t('recovery.reopen')} onPress={onRetry} />}>
      <BlankState
        icon="alert-outline"
        tone="amber"
        title={t('errors.unexpected')}
        message={t('recovery.crashed')}
      />
    </Page>
  );
};

/** Catches a rendering error, and starts the screens afresh on request. */
class CrashBoundary extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashPage onRetry={() => this.setState({hasCrashed: false})} />
    ) : (
      this.props.children
    );
  }
}

export default CrashBoundary;
