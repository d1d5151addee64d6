import {StyleSheet} from 'react-native';
import {TOUCH} from '~theme';
import Copy from './Copy';
import {Split} from './Layout';
import LinkButton from './LinkButton';

const SectionTitle = ({title, link}) => (
  <Split end={link && <LinkButton {...link} />} style={styles.title}>
    <Copy variant="heading" role="heading" aria-level={2}>
      {title}
    </Copy>
  </Split>
);

const styles = StyleSheet.create({
  title: {minHeight: TOUCH, marginVertical: -8, alignContent: 'center'},
});

export default SectionTitle;
