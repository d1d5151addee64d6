import {memo} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {frameInk} from '~domain/ink';
import {paper} from '~theme';
import Strokes from './Strokes';

// About 300 dpi at the size that the PDF prints it.
const IMAGE_PIXELS = {width: 768, height: 288};
const PEN_PIXELS = 6;

/**
 * The view that becomes the PNG. It lies hidden under the pad, and shows the ink
 * cropped and enlarged, wherever on the pad it was drawn.
 */
const InkProof = ({strokes, ref}) => {
  const size = {
    width: IMAGE_PIXELS.width / PixelRatio.get(),
    height: IMAGE_PIXELS.height / PixelRatio.get(),
  };
  const {x, y, width, height} = frameInk(strokes, size.width / size.height);
  return (
    <View
      ref={ref}
      aria-hidden
      collapsable={false}
      style={[styles.proof, size]}>
      <Svg {...size} viewBox={`${x} ${y} ${width} ${height}`}>
        <Strokes
          strokes={strokes}
          width={(PEN_PIXELS * width) / IMAGE_PIXELS.width}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  proof: {position: 'absolute', backgroundColor: paper.sheet},
});

export default memo(InkProof);
