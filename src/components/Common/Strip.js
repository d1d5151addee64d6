import {ScrollView, StyleSheet} from 'react-native';
import {GUTTER} from '~theme';

/** A row that scrolls sideways, out to the edges of the page or sheet. */
const Strip = ({children}) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="always"
    style={styles.strip}
    contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER},
  content: {gap: 8, paddingHorizontal: GUTTER},
});

export default Strip;
