import {memo} from 'react';
import {G, Path} from 'react-native-svg';
import {strokePath} from '~domain/ink';
import {paper} from '~theme';

const Stroke = memo(({stroke}) => <Path d={strokePath(stroke)} />);

const Strokes = ({strokes, width}) => (
  <G
    fill="none"
    stroke={paper.ink}
    strokeWidth={width}
    strokeLinecap="round"
    strokeLinejoin="round">
    {strokes.map((stroke, index) => (
      <Stroke key={index} stroke={stroke} />
    ))}
  </G>
);

export default Strokes;
