import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADII, TOUCH_TARGET } from '@/constants/layout';
import { PINNED_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { KeyCap } from './KeyCap';
import { layout, Row } from './Stacks';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'text', label: 'background' },
  secondary: { fill: 'surface2', label: 'text' },
  tertiary: { fill: 'transparent', label: 'secondary' },
  accent: { fill: 'accent', label: 'onAccent' },
  plus: { fill: 'plusFill', label: 'onPlus' },
  destructive: { fill: 'surface2', label: 'error' },
} as const;

const DISABLED = { fill: 'surface2', label: 'tertiary' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibleName?: string;
  shortcutKey?: string;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibleName,
  shortcutKey,
  isCompact,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const palette = isDisabled && variant !== 'tertiary' ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      haptic={variant === 'tertiary' ? undefined : 'action'}
      onPress={onPress}
      style={[
        styles.button,
        (isCompact || variant === 'tertiary') && styles.compact,
        { backgroundColor: colors[palette.fill] },
        style,
      ]}
    >
      <Row style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} color={palette.label} />}
        <AppText
          variant={isCompact ? 'body' : 'button'}
          weight={variant === 'tertiary' ? 'medium' : 'bold'}
          color={palette.label}
          isCentered
          maxFontSizeMultiplier={PINNED_FONT_SCALE}
          style={layout.shrink}
        >
          {label}
        </AppText>
        {shortcutKey && <KeyCap name={shortcutKey} color={palette.label} />}
      </Row>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[palette.label]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 58,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    justifyContent: 'center',
    borderRadius: RADII.button,
    borderCurve: 'continuous',
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, borderRadius: RADII.iconButton },
  content: { justifyContent: 'center' },
  hidden: { opacity: 0 },
});
