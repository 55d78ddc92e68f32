import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLongText } from '@/hooks/useHasLongText';

import { layout, Row } from './Stacks';

/** Buttons of equal width. With long labels they take the width that they need, and wrap. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const hasLongText = useHasLongText();
  return (
    <Row isWrapping={hasLongText}>
      {Children.map(
        children,
        (child) => child && <View style={hasLongText ? styles.natural : layout.fill}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  natural: { flexGrow: 1, maxWidth: '100%' },
});
