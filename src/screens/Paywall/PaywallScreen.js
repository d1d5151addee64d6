import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  BlankState,
  Copy,
  LinkButton,
  Page,
} from '~components/Common';
import PaperSample from '~components/Pro/PaperSample';
import StoreNotice from '~components/Pro/StoreNotice';
import {useLocale} from '~context/locale';
import {FREE_QUOTES} from '~domain/limits';
import {useRead} from '~hooks/useRead';
import {useSession} from '~hooks/useSession';
import {useStorefront} from '~hooks/useStorefront';
import {brandSwatches} from '~theme';
import Offer from './components/Offer';

const Comparison = () => {
  const {t} = useLocale();
  const sample = (label, look) => (
    <View style={styles.sample}>
      <PaperSample {...look} />
      <Copy variant="caption" ink="muted" align="center">
        {label}
      </Copy>
    </View>
  );
  return (
    <View style={styles.samples}>
      {sample(t('pro.free'), {showsCredit: true})}
      {sample(t('pro.pro'), {color: brandSwatches.teal})}
    </View>
  );
};

const PaywallScreen = ({navigation}) => {
  const {t} = useLocale();
  const {isPro} = useSession();
  const used = useRead('counts').data?.quoteCount ?? '…';
  const {price, waitingFor, outcome, request} = useStorefront();

  useEffect(() => {
    request('loadPrice');
  }, [request]);

  if (isPro) {
    return (
      <Page
        leading="close"
        title={t('pro.name')}
        buttons={
          <ActionButton
            label={t('common.continue')}
            onPress={navigation.goBack}
          />
        }>
        <BlankState
          icon="check-decagram"
          tone="green"
          title={t('pro.welcome')}
          message={t('pro.active')}
        />
      </Page>
    );
  }
  return (
    <Page
      leading="close"
      title={t('pro.name')}
      subtitle={t('pro.used', {used, limit: FREE_QUOTES})}
      summary={<StoreNotice outcome={outcome} />}
      buttons={
        <>
          <ActionButton
            label={price || !outcome ? t('pro.buy') : t('common.retry')}
            busy={waitingFor === 'buyPro' || waitingFor === 'loadPrice'}
            onPress={() => request(price ? 'buyPro' : 'loadPrice')}
          />
          <LinkButton
            label={
              waitingFor === 'restorePro' ? t('pro.asking') : t('pro.restore')
            }
            style={styles.restore}
            onPress={() => request('restorePro')}
          />
        </>
      }>
      <Offer price={price} isLoading={!outcome} />
      <Comparison />
    </Page>
  );
};

const styles = StyleSheet.create({
  samples: {flexDirection: 'row', gap: 12, marginTop: 4},
  sample: {flex: 1, gap: 6},
  restore: {width: '100%', marginVertical: -6},
});

export default PaywallScreen;
