import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, useColors} from '~theme';
import Copy from './Copy';
import Glyph from './Glyph';

/** A tinted square, or circle, with an icon or a few letters. */
const Tile = ({icon, letters, tone = 'navy', size = 40, round}) => {
  const look = {
    width: size,
    height: size,
    borderRadius: round ? size / 2 : radius.button,
    backgroundColor: useColors().tones[tone].tint,
  };
  return (
    <View role="none" aria-hidden style={[styles.tile, look]}>
      {letters ? (
        <Copy variant="link" ink={tone} allowFontScaling={false}>
          {letters}
        </Copy>
      ) : (
        <Glyph name={icon} ink={tone} size={size / 2} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default memo(Tile);
