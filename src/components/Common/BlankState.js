import {StyleSheet, View} from 'react-native';
import ActionButton from './ActionButton';
import Copy from './Copy';
import {Wrap} from './Layout';
import Tile from './Tile';

/** Says why there is nothing to show and, with `action`, what to do next. */
const BlankState = ({icon, tone, title, message, action}) => (
  <View style={styles.state}>
    <Tile icon={icon} tone={tone} size={80} round />
    <Copy variant="heading" align="center" style={styles.words}>
      {title}
    </Copy>
    {message && (
      <Copy variant="detail" ink="muted" align="center" style={styles.words}>
        {message}
      </Copy>
    )}
    {action && (
      <Wrap style={styles.action}>
        <ActionButton kind="outline" {...action} />
      </Wrap>
    )}
  </View>
);

const styles = StyleSheet.create({
  state: {alignItems: 'center', gap: 8, paddingVertical: 24},
  words: {width: '100%', maxWidth: 340},
  action: {marginTop: 8, minWidth: 200, maxWidth: '100%'},
});

export default BlankState;
