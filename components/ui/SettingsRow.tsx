import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useHasLongText } from '@/hooks/useHasLongText';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, layout, Row } from './Stacks';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

const MAX_INLINE_VALUE_LENGTH = 16;

export interface SettingsRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  description?: string;
  value?: string;
  valueColor?: ColorName;
  iconColor?: ColorName;
  /** Makes the row a switch. */
  isOn?: boolean;
  /** Shows the gold lock of an option outside the plan. */
  isLocked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function SettingsRow({
  icon,
  label,
  onPress,
  description,
  value = '',
  valueColor = 'secondary',
  iconColor,
  isOn,
  isLocked,
  isDestructive,
  isDisabled,
}: SettingsRowProps): ReactNode {
  const { t } = useTranslation();
  const isValueBelow = useHasLongText() || value.length > MAX_INLINE_VALUE_LENGTH;
  const isSwitch = isOn !== undefined && !isLocked;
  const valueText = value !== '' && (
    <AppText color={valueColor} numberOfLines={2}>
      {value}
    </AppText>
  );
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-label={[label, isLocked ? t('common.needsPlus') : value].filter(Boolean).join(', ')}
      aria-checked={isSwitch ? isOn : undefined}
      accessibilityHint={description}
      disabled={isDisabled}
      haptic={isSwitch ? 'selection' : undefined}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <IconTile icon={icon} color={isDestructive ? 'error' : iconColor} />
      <Column gap={0} isFilling>
        <AppText weight="medium" color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {isValueBelow && description === undefined && valueText}
        {description !== undefined && (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        )}
      </Column>
      <Row gap={4} style={isDisabled && styles.disabled}>
        {!isValueBelow && !isLocked && valueText}
        {isSwitch ? (
          <SwitchIndicator isOn={isOn} />
        ) : (
          <Icon
            name={isLocked ? 'lock-closed' : 'chevron-forward'}
            size={18}
            color={isLocked ? 'plus' : 'tertiary'}
          />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, gap: 12, paddingHorizontal: 14, paddingVertical: 9 },
  disabled: { opacity: 0.45 },
});
