import {StyleSheet, View} from 'react-native';
import {ActionButton, Chip, Notice, Page} from '~components/Common';
import WithDocument from '~components/Document/WithDocument';
import {TextField} from '~components/Form';
import {useLocale} from '~context/locale';
import {isPastEnd} from '~domain/status';
import {fillIn} from '~hooks/useEntryForm';
import {useKeyboardShown} from '~hooks/useKeyboardShown';
import {useSigning} from '~hooks/useSigning';
import {column, GUTTER, radius} from '~theme';
import InkProof from './components/InkProof';
import Pad from './components/Pad';
import QuoteSummary from './components/QuoteSummary';
import ThankYou from './components/ThankYou';

const Signing = ({document: quote}) => {
  const {t, format, today} = useLocale();
  const {form, proof, strokes, hasName, saving, addStroke, clear, accept} =
    useSigning(quote);
  const isTyping = useKeyboardShown();
  const {name} = quote.billTo;

  if (quote.signature && quote.markupIncluded) {
    return <ThankYou quote={quote} />;
  }
  return (
    <Page
      fixed
      leading="close"
      title={t('signature.title', {number: quote.number})}
      subtitle={quote.letterhead.name}
      buttons={
        <>
          <ActionButton
            kind="outline"
            label={t('signature.clear')}
            onPress={clear}
          />
          <ActionButton
            icon="check"
            label={t('signature.accept')}
            disabled={strokes.length === 0 || !hasName}
            busy={saving}
            onPress={accept}
          />
        </>
      }>
      <View style={styles.content}>
        {!isTyping && <QuoteSummary quote={quote} />}
        {!isTyping && isPastEnd(quote, today) && (
          <Notice
            tone="amber"
            icon="timer-sand-complete"
            text={t('signature.expired', {
              date: format.day(quote.dueOrValidDate),
            })}
          />
        )}
        <Pad strokes={strokes} onStroke={addStroke}>
          {strokes.length > 0 && <InkProof ref={proof} strokes={strokes} />}
        </Pad>
        <TextField
          form={form}
          name="signerName"
          label={t('signature.name')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          suffix={
            !hasName && (
              <Chip
                role="button"
                icon="account-outline"
                label={name}
                lines={1}
                aria-label={t('signature.useName', {name})}
                style={styles.nameChip}
                onPress={() => fillIn(form, {signerName: name})}
              />
            )
          }
        />
      </View>
    </Page>
  );
};

const SignatureScreen = ({route}) => (
  <WithDocument id={route.params.id} screen={Signing} leading="close" />
);

const styles = StyleSheet.create({
  content: {...column, flex: 1, gap: 12, padding: GUTTER},
  nameChip: {maxWidth: '65%', borderRadius: radius.control - 1},
});

export default SignatureScreen;
