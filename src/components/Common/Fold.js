import {StyleSheet, View} from 'react-native';
import {GUTTER} from '~theme';
import ListRow from './ListRow';
import Panel from './Panel';

/** A card that opens to show its fields. */
const Fold = ({title, summary, isOpen, onToggle, children}) => (
  <Panel rows>
    <ListRow
      title={title}
      subtitle={summary}
      mark={isOpen ? 'chevron-up' : 'chevron-down'}
      aria-expanded={isOpen}
      onPress={() => onToggle(!isOpen)}
    />
    {isOpen && <View style={styles.content}>{children}</View>}
  </Panel>
);

const styles = StyleSheet.create({
  content: {gap: 12, paddingVertical: GUTTER},
});

export default Fold;
