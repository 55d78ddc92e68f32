import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Stacks';
import { getTint } from '@/constants/colors';
import { useColors } from '@/context/ThemeContext';

const FREE_FEATURES = ['basics', 'city'] as const;
const PLUS_FEATURES = ['radius', 'likes', 'ghostMode', 'incognito', 'hideOnline', 'autoRelease'] as const;

export function PlanTable(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const plusCellStyle = [layout.centered, styles.cell, { backgroundColor: getTint(colors.plusFill) }];
  return (
    <Card style={styles.table}>
      <Row aria-hidden gap={0}>
        <AppText variant="label" color="tertiary" style={styles.feature}>
          {t('plans.whatYouGet')}
        </AppText>
        <View style={[layout.centered, styles.cell]}>
          <AppText variant="label" color="tertiary" maxFontSizeMultiplier={1}>
            {t('plans.free')}
          </AppText>
        </View>
        <View style={plusCellStyle}>
          <AppText variant="label" color="plus" maxFontSizeMultiplier={1}>
            {t('plans.plus')}
          </AppText>
        </View>
      </Row>
      {[...FREE_FEATURES, ...PLUS_FEATURES].map((feature, index) => {
        const isFree = index < FREE_FEATURES.length;
        return (
          <Row key={feature} gap={0} style={[styles.row, { borderColor: colors.border }]}>
            <AppText style={styles.feature}>{t(`plans.features.${feature}`)}</AppText>
            <View
              accessible
              role="img"
              aria-label={t(isFree ? 'plans.inBoth' : 'common.needsPlus')}
              style={[layout.centered, styles.cell]}
            >
              <Icon name={isFree ? 'checkmark-circle' : 'remove'} color="secondary" />
            </View>
            <View style={plusCellStyle}>
              <Icon name="checkmark-circle" color="plus" />
            </View>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { padding: 0, gap: 0, overflow: 'hidden' },
  row: { borderTopWidth: StyleSheet.hairlineWidth },
  feature: { flex: 1, minWidth: 0, paddingLeft: 16, paddingVertical: 9 },
  cell: { width: 62, alignSelf: 'stretch' },
});
