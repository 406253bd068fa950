import { useState } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';

const PRESSED_SCALE = 0.97;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: a button that shrinks slightly while it is pressed. */
export default function SpringPressable({ style, disabled = false, onPress, ...pressableProps }) {
  const [scale] = useState(() => new Animated.Value(1));

  function animateScale(toValue) {
    Animated.spring(scale, { toValue, speed: 40, bounciness: 6, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      accessibilityRole="button"
      {...pressableProps}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={[style, disabled && styles.disabled, { transform: [{ scale }] }]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.5 },
});
