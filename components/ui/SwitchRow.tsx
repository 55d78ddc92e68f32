import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/constants/layout';

import { AppText } from './AppText';
import { layout } from './Stacks';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      haptic="selection"
      onPress={() => onChange(!isOn)}
      style={[layout.row, styles.row]}
    >
      <AppText style={layout.fill}>{label}</AppText>
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, marginVertical: -6, gap: 12 },
});
