import {useCallback, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {RevealContext} from '~context/reveal';
import {column, GUTTER} from '~theme';

const CLEARANCE = 24;

/**
 * Scrolling content. It keeps the focused field in view, also when the keyboard
 * takes room and when a form moves the focus to its first invalid field.
 */
const Scroller = ({style, children}) => {
  const scroller = useRef(null);
  const content = useRef(null);
  const view = useRef({offset: 0, height: 0, field: null}).current;

  const reveal = useCallback(
    field => {
      view.field = field;
      if (!field || view.height === 0) {
        return;
      }
      field.measureLayout(content.current, (_x, top, _width, height) => {
        const least = top + height + CLEARANCE - view.height;
        const y = Math.min(Math.max(view.offset, least), top - CLEARANCE);
        if (y !== view.offset) {
          scroller.current?.scrollTo({y: Math.max(0, y), animated: false});
        }
      });
    },
    [view],
  );

  return (
    <ScrollView
      ref={scroller}
      style={style}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({nativeEvent}) => {
        view.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({nativeEvent}) => {
        view.height = nativeEvent.layout.height;
        reveal(view.field);
      }}>
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {...column, padding: GUTTER, gap: 12},
});

export default Scroller;
