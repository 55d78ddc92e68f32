import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Kolam, type KolamName } from './Kolam';
import { Column } from './Stacks';

interface EmptyStateProps {
  title: string;
  description: string;
  kolam?: KolamName;
  children?: ReactNode;
}

export function EmptyState({ title, description, kolam = 'medium', children }: EmptyStateProps): ReactNode {
  return (
    <Column style={styles.container}>
      <View style={styles.kolam}>
        <Kolam name={kolam} size={148} />
      </View>
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      <AppText color="secondary" isCentered>
        {description}
      </AppText>
      <Column style={styles.actions}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  kolam: { alignItems: 'center', marginBottom: 18 },
  actions: { marginTop: 16 },
});
