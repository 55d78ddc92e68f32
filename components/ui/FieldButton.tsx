import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { useCardStyle } from './Card';
import { Icon } from './Icon';
import { layout, Row } from './Stacks';
import { Touchable } from './Touchable';

interface FieldButtonProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** A card that shows a value and opens its picker. */
export function FieldButton({ label, value, onPress }: FieldButtonProps): ReactNode {
  return (
    <Touchable aria-label={`${label}, ${value}`} onPress={onPress} style={[useCardStyle(), layout.row]}>
      <Row isFilling isWrapping style={layout.spread}>
        <AppText variant="label" color="tertiary">
          {label}
        </AppText>
        <AppText weight="bold" style={layout.shrink}>
          {value}
        </AppText>
      </Row>
      <Icon name="chevron-forward" size={18} color="tertiary" />
    </Touchable>
  );
}
