import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {ActionButton, Wrap} from '~components/Common';
import {useLocale} from '~context/locale';
import {actionLook} from './actionLooks';

const DOUBLE_TAP_MS = 300;

/**
 * The buttons at the foot. New ones take no touches for a moment, or the second
 * half of a double tap on "Issue" would land on "Mark paid".
 */
const FrontActions = ({document, actions, running, onPerform}) => {
  const {t} = useLocale();
  const offer = actions.join();
  const [settledOffer, setSettledOffer] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledOffer(offer), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [offer]);

  return (
    <Wrap style={[styles.actions, settledOffer !== offer && styles.settling]}>
      {actions.map((action, index) => (
        <ActionButton
          key={action}
          {...actionLook(action, document, t)}
          kind={index === actions.length - 1 ? 'primary' : 'outline'}
          busy={running === action}
          onPress={() => onPerform(action)}
        />
      ))}
    </Wrap>
  );
};

const styles = StyleSheet.create({
  actions: {flex: 1},
  settling: {pointerEvents: 'none'},
});

export default FrontActions;
