import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';

import { Card } from './Card';
import { SectionLabel } from './SectionLabel';
import { Column } from './Stacks';

export function SettingsGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Column style={title !== undefined && styles.titled}>
      {title !== undefined && <SectionLabel text={title} style={styles.title} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.separator, { backgroundColor: colors.border }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  titled: { marginTop: 12 },
  title: { marginHorizontal: 4 },
  card: { padding: 0, gap: 0 },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: 58 },
});
