import {StyleSheet} from 'react-native';
import {row} from '~theme';
import Copy from './Copy';
import Glyph from './Glyph';
import Tappable from './Tappable';

const LinkButton = ({label, icon, ink = 'link', style, ...props}) => (
  <Tappable {...props} style={[styles.link, style]}>
    {icon && <Glyph name={icon} ink={ink} size={20} />}
    <Copy variant="link" ink={ink} style={styles.label}>
      {label}
    </Copy>
  </Tappable>
);

const styles = StyleSheet.create({
  link: {...row, gap: 6, maxWidth: '100%'},
  label: {flexShrink: 1},
});

export default LinkButton;
