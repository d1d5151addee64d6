import {memo, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import {Copy} from '~components/Common';
import {useLocale} from '~context/locale';
import {extendStroke, startStroke} from '~domain/ink';
import {GUTTER, paper, radius, themedStyles} from '~theme';
import Strokes from './Strokes';

const PEN_WIDTH = 3;

const Layer = memo(({strokes}) => (
  <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
    <Strokes strokes={strokes} width={PEN_WIDTH} />
  </Svg>
));

/** Holds the stroke under the finger, so that each point renders only that. */
const Pen = ({onStroke}) => {
  const {t} = useLocale();
  const [live, setLive] = useState(null);
  const size = useRef({width: Infinity, height: Infinity});

  const gesture = useMemo(() => {
    let stroke = null;
    const draw = next => {
      stroke = next;
      setLive(next);
    };
    const onPad = ({x, y}) => ({
      x: Math.min(Math.max(x, 0), size.current.width),
      y: Math.min(Math.max(y, 0), size.current.height),
    });
    // A tap never activates the pan, so a stroke runs from begin to finalize.
    return Gesture.Pan()
      .withTestId('pen')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(touch => draw(startStroke(onPad(touch))))
      .onUpdate(touch => stroke && draw(extendStroke(stroke, onPad(touch))))
      .onFinalize(() => {
        if (stroke) {
          onStroke(stroke);
        }
        draw(null);
      });
  }, [onStroke]);

  return (
    <>
      <Layer strokes={live ? [live] : []} />
      <Surface gesture={gesture} size={size} label={t('signature.pad')} />
    </>
  );
};

const Surface = memo(({gesture, size, label}) => (
  <GestureDetector gesture={gesture}>
    <View
      accessible
      role="img"
      aria-label={label}
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onLayout={({nativeEvent}) => {
        size.current = nativeEvent.layout;
      }}
    />
  </GestureDetector>
));

const Pad = ({strokes, onStroke, children}) => {
  const styles = useStyles();
  const {t} = useLocale();
  return (
    <GestureHandlerRootView style={styles.pad}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.sheet]}>
        <View style={styles.baseline}>
          <Copy variant="caption" align="center" style={styles.hint}>
            {t('signature.hint')}
          </Copy>
        </View>
      </View>
      <Layer strokes={strokes} />
      <Pen onStroke={onStroke} />
    </GestureHandlerRootView>
  );
};

const useStyles = themedStyles(colors => ({
  pad: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  sheet: {justifyContent: 'flex-end', backgroundColor: paper.sheet},
  baseline: {
    minHeight: '38%',
    marginHorizontal: GUTTER,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: paper.line,
  },
  hint: {color: paper.muted},
}));

export default Pad;
