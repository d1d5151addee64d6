import {useEffect, useMemo, useState} from 'react';
import {
  AccessibilityInfo,
  StatusBar,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import {ReducedMotionContext} from '~context/motion';
import {RoomContext} from '~context/room';
import {dark, light, PaletteContext} from '~theme';

const AppearanceProvider = ({children}) => {
  const palette = useColorScheme() === 'dark' ? dark : light;
  const [reducedMotion, setReducedMotion] = useState(false);
  const {width, height, fontScale} = useWindowDimensions();
  const isShort = height / fontScale < 600;
  const room = useMemo(
    () => ({width, fontScale, isShort, isNarrow: width / fontScale < 375}),
    [width, fontScale, isShort],
  );

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
    const listener = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReducedMotion,
    );
    return () => listener.remove();
  }, []);

  return (
    <PaletteContext value={palette}>
      <StatusBar barStyle="light-content" />
      <ReducedMotionContext value={reducedMotion}>
        <RoomContext value={room}>{children}</RoomContext>
      </ReducedMotionContext>
    </PaletteContext>
  );
};

export default AppearanceProvider;
