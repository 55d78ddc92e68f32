import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRADIENTS } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { ThemeContext } from '@/context/ThemeContext';

import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Kolam } from './Kolam';
import { layout } from './Stacks';

/** Stands for a private photo, of which the app has no image at all. */
export function LockedTile(): ReactNode {
  return (
    <ThemeContext value="dark">
      <Gradient name="lockedTile" />
      <View style={styles.kolam}>
        <Kolam name="medium" size="100%" />
      </View>
      <View style={[StyleSheet.absoluteFill, layout.centered]}>
        <View style={[styles.lock, { backgroundColor: GRADIENTS.lockedTile.colors[1] }]}>
          <Icon name="lock-closed" size={15} />
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  kolam: { position: 'absolute', top: '-30%', bottom: '-30%', left: '-30%', right: '-30%', opacity: 0.7 },
  lock: { padding: 6, borderRadius: RADII.pill },
});
