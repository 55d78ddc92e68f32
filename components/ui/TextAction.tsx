import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TOUCH_TARGET } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './Stacks';
import { Touchable } from './Touchable';

interface TextActionProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
}

/** A text button with no padding at its sides, so that it lines up with the content around it. */
export function TextAction({ label, onPress, icon, color = 'text', isDisabled }: TextActionProps): ReactNode {
  const currentColor = isDisabled ? 'tertiary' : color;
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={[layout.row, styles.action]}>
      {icon && <Icon name={icon} size={17} color={currentColor} />}
      <AppText weight="medium" color={currentColor} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    gap: 6,
    justifyContent: 'center',
  },
});
