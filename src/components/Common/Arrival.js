import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useReducedMotion} from '~context/motion';

/** A view that glides into place from `offset` points below, or above if negative. */
const Arrival = ({offset, style, ...props}) => {
  const reducedMotion = useReducedMotion();
  const [shift] = useState(
    () => new Animated.Value(reducedMotion ? 0 : offset),
  );

  useEffect(() => {
    if (reducedMotion) {
      return undefined;
    }
    // Driven from JavaScript, so that touches and measurements follow the view.
    const glide = Animated.timing(shift, {
      toValue: 0,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    glide.start();
    return glide.stop;
  }, [shift, reducedMotion]);

  return (
    <Animated.View
      {...props}
      style={[style, {transform: [{translateY: shift}]}]}
    />
  );
};

export default Arrival;
