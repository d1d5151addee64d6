import 'react-native-gesture-handler/jestSetup';
import {AccessibilityInfo} from 'react-native';

AccessibilityInfo.isReduceMotionEnabled = async () => true;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
