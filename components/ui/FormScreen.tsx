import { type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { GUTTERS } from '@/constants/layout';

import { AppText } from './AppText';
import { Header } from './Header';
import { Screen } from './Screen';
import { ScreenBody, ScreenFooter } from './ScreenParts';
import { Column } from './Stacks';

interface FormScreenProps {
  heading: string;
  description?: string;
  header?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** One question, with its button pinned above the keyboard. */
export function FormScreen({
  heading,
  description,
  header = <Header />,
  footer,
  children,
}: FormScreenProps): ReactNode {
  const body = useRef<ScrollView>(null);
  const questionHeight = useRef(0);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  // On a small phone the keyboard leaves room for the question or the input. This scrolls only as far as needed.
  const revealInput = (): void => {
    if (isKeyboardVisible) body.current?.scrollTo({ y: questionHeight.current });
  };
  return (
    <Screen>
      <View style={styles.header}>{header}</View>
      <ScreenBody ref={body} gutter="form" onLayout={revealInput} onContentSizeChange={revealInput}>
        <Column
          gap={10}
          onLayout={({ nativeEvent }) => (questionHeight.current = nativeEvent.layout.height)}
          style={styles.question}
        >
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          {description !== undefined && <AppText color="secondary">{description}</AppText>}
        </Column>
        {children}
      </ScreenBody>
      <ScreenFooter gutter="form">{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTERS.form - GUTTERS.tab },
  question: { paddingVertical: 16 },
});
