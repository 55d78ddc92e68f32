import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  return (
    <Screen>
      <View style={styles.header}>{header}</View>
      <ScreenBody gutter="form">
        <Column gap={10} style={styles.question}>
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
  question: { paddingTop: 16, paddingBottom: 16 },
});
