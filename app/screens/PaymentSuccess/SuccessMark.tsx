import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { IconCircle, useReducedMotion } from '@/components';

export function SuccessMark() {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0.5));

  useEffect(() => {
    const animation = Animated.spring(scale, { toValue: 1, speed: 20, bounciness: 10, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <IconCircle icon="check-bold" tone="success" size={88} />
    </Animated.View>
  );
}
