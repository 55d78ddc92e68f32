import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useCardStyle } from '@/components/ui/Card';
import { layout, Row } from '@/components/ui/Stacks';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/context/ThemeContext';
import { formatAge } from '@/utils/dates';

import type { QueueItem } from './useCaseSelection';

interface QueueCardProps {
  item: QueueItem;
  caseName: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

export function QueueCard({ item, caseName, description, isSelected, onPress }: QueueCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[useCardStyle(), styles.card, { borderColor: isSelected ? colors.text : colors.transparent }]}
    >
      <Row>
        <AppText variant="button" style={layout.fill}>
          {caseName}
        </AppText>
        {item.isUrgent && (
          <AppText variant="caption" weight="bold" color="error">
            {t('staff.urgent')}
          </AppText>
        )}
        <AppText variant="caption" color="secondary">
          {formatAge(t, item.createdAt)}
        </AppText>
      </Row>
      <AppText variant="caption" color="secondary">
        {description}
      </AppText>
      {item.isOpenedByColleague && (
        <AppText variant="caption" color="accentText">
          {t('staff.colleague')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 12, marginBottom: 8, borderWidth: 2 },
});
