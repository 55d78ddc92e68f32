import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from './AppText';
import { layout } from './Stacks';

export function SectionLabel({ text, style }: { text: string; style?: StyleProp<TextStyle> }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="tertiary" style={[layout.shrink, style]}>
      {text}
    </AppText>
  );
}
