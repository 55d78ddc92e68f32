import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type HapticKind, playHaptic } from '@/services/haptics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  haptic?: HapticKind;
  onPress: () => void;
}

/** The base of every control: a role, a pressed state and optional haptics. */
export function Touchable({ style, haptic, onPress, ...props }: TouchableProps): ReactNode {
  const handlePress = (): void => {
    if (haptic) playHaptic(haptic);
    onPress();
  };
  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
});
