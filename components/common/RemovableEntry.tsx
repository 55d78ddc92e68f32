import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/Stacks';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useIsOffline } from '@/hooks/useConnection';

interface RemovableEntryProps {
  title: string;
  description?: string;
  actionLabel: string;
  onRemove: () => void;
}

/** One person on the blocked list or the hide list. */
export function RemovableEntry({
  title,
  description,
  actionLabel,
  onRemove,
}: RemovableEntryProps): ReactNode {
  return (
    <Card style={[layout.row, styles.card]}>
      <TitleBlock title={title} description={description} weight="medium" />
      <Button
        variant="secondary"
        isCompact
        label={actionLabel}
        accessibleName={`${actionLabel}: ${title}`}
        isDisabled={useIsOffline()}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingRight: 10, marginBottom: 8 },
});
