import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

const START_OFFSET = 40;
const DURATION_MS = 160;

/** A view that slides up into position when it mounts. */
export function SlideIn({ style, ...props }) {
  const [translateY] = useState(() => new Animated.Value(START_OFFSET));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...props} />;
}
