import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import { useCardStyle } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { KeyCap } from './KeyCap';
import { SelectionMark } from './SelectionMark';
import { layout } from './Stacks';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  preview?: ReactNode;
  shortcutKey?: string;
  isCheckbox?: boolean;
  isDisabled?: boolean;
}

export function OptionCard({
  title,
  isSelected,
  onPress,
  description,
  icon,
  preview,
  shortcutKey,
  isCheckbox,
  isDisabled,
}: OptionCardProps): ReactNode {
  const colors = useColors();
  const hasLargeIcon = icon !== undefined && !shortcutKey;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'radio'}
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      style={[
        useCardStyle(),
        layout.row,
        styles.card,
        (preview ?? shortcutKey) !== undefined && styles.dense,
        { borderColor: isSelected ? colors.text : colors.transparent },
      ]}
    >
      {preview}
      {icon && (
        <IconTile
          icon={icon}
          size={hasLargeIcon ? TOUCH_TARGET : undefined}
          color={isSelected ? 'background' : 'text'}
          fill={isSelected ? 'text' : undefined}
        />
      )}
      <TitleBlock
        title={title}
        description={description}
        weight={description === undefined && !hasLargeIcon ? 'medium' : 'bold'}
      />
      {shortcutKey && <KeyCap name={shortcutKey} />}
      <SelectionMark isSelected={isSelected} isCheckbox={isCheckbox} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 14, borderWidth: 2 },
  dense: { padding: 8, paddingRight: 14 },
});
