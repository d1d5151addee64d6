import {StyleSheet, View} from 'react-native';
import {radius, useColors} from '~theme';
import Copy from './Copy';
import Glyph from './Glyph';
import {Wrap} from './Layout';
import LinkButton from './LinkButton';
import Problem from './Problem';

/** A tinted remark, with optional `links`. A red one is announced as an error. */
const Notice = ({text, icon, tone = 'navy', links}) => {
  const tint = {backgroundColor: useColors().tones[tone].tint};
  return (
    <View style={[styles.notice, tint]}>
      {icon && <Glyph name={icon} ink={tone} size={20} />}
      <View style={styles.body}>
        {tone === 'red' ? (
          <Problem text={text} ink={tone} />
        ) : (
          <Copy variant="caption" ink={tone} aria-live="polite">
            {text}
          </Copy>
        )}
        {links && (
          <Wrap style={styles.links}>
            {links.map(link => (
              <LinkButton key={link.label} {...link} ink={tone} />
            ))}
          </Wrap>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius: radius.control,
  },
  body: {flex: 1},
  links: {columnGap: 24, rowGap: 0, marginTop: -4, marginBottom: -12},
});

export default Notice;
