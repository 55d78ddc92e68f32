import type { ComponentPropsWithRef, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTERS } from '@/constants/layout';
import { PINNED_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/context/ThemeContext';

import { MaxFontScaleContext } from './AppText';
import { Column } from './Stacks';

interface ScreenPartProps {
  children: ReactNode;
  gutter?: keyof typeof GUTTERS;
}

/** The scrolling part of a screen. */
export function ScreenBody({
  children,
  gutter = 'tab',
  ...props
}: ScreenPartProps & ComponentPropsWithRef<typeof ScrollView>): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.body, { paddingHorizontal: GUTTERS[gutter] }]}
    >
      {children}
    </ScrollView>
  );
}

/** The part that stays pinned above the keyboard. */
export function ScreenFooter({
  children,
  gutter = 'tab',
  hasBorder,
}: ScreenPartProps & { hasBorder?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <Column
      gap={10}
      style={[
        styles.footer,
        hasBorder && styles.bordered,
        { paddingHorizontal: GUTTERS[gutter], borderColor: colors.border },
      ]}
    >
      <MaxFontScaleContext value={PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: 10, paddingBottom: 16 },
  footer: { paddingTop: 10, paddingBottom: 12 },
  bordered: { borderTopWidth: StyleSheet.hairlineWidth },
});
