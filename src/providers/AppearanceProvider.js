import {useEffect, useState} from 'react';
import {AccessibilityInfo, StatusBar, useColorScheme} from 'react-native';
import {ReducedMotionContext} from '~context/motion';
import {dark, light, PaletteContext} from '~theme';

const AppearanceProvider = ({children}) => {
  const palette = useColorScheme() === 'dark' ? dark : light;
  const [reducedMotion, setReducedMotion] = useState(false);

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
        {children}
      </ReducedMotionContext>
    </PaletteContext>
  );
};

export default AppearanceProvider;
