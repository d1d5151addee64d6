import {memo} from 'react';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {useColors} from '~theme';

/** The drawing of assets/mark.svg. */
const BrandMark = ({size}) => (
  <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
    <G
      fill="none"
      stroke={useColors().accent}
      strokeWidth={3.8}
      strokeLinecap="round">
      <Rect x={3.5} y={3.5} width={24} height={24} rx={8.5} />
      <Path d="M19 19.5 28.5 29" />
    </G>
  </Svg>
);

export default memo(BrandMark);
