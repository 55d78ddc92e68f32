import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GRADIENTS } from '@/constants/colors';

/** Fills its parent with one of the theme's gradients. */
export function Gradient({ name }: { name: keyof typeof GRADIENTS }): ReactNode {
  return <LinearGradient {...GRADIENTS[name]} style={[StyleSheet.absoluteFill, styles.gradient]} />;
}

const styles = StyleSheet.create({
  gradient: { pointerEvents: 'none' },
});
