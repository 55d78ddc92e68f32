import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layout, Row } from '@/components/ui/Stacks';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useHasPlus } from '@/context/MeContext';
import { useCounts } from '@/hooks/useCounts';
import { useHasLongText } from '@/hooks/useHasLongText';
import { formatCount } from '@/utils/format';

export function PlusOffer(): ReactNode {
  const { t } = useTranslation();
  const hasLongText = useHasLongText();
  const { likeCount } = useCounts();
  if (useHasPlus() || likeCount === 0) return null;
  return (
    <Card tint="plusFill" style={[styles.card, !hasLongText && layout.row]}>
      <Row isFilling={!hasLongText}>
        <TitleBlock
          title={t('likes.count', { count: likeCount, total: formatCount(likeCount) })}
          description={t('likes.offer')}
        />
      </Row>
      <Button variant="plus" isCompact label={t('plans.getPlus')} onPress={() => router.navigate('/plans')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { margin: 5, marginTop: 0, gap: 12 },
});
