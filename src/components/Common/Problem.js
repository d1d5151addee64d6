import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import Copy from './Copy';

/** An error in words, which a screen reader says as it appears. */
const Problem = ({text, ink = 'danger', variant = 'caption'}) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <Copy role="alert" variant={variant} ink={ink}>
      {text}
    </Copy>
  );
};

export default Problem;
