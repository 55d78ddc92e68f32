import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignOutButton } from '@/components/account/SignOutButton';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { AppText } from '@/components/ui/AppText';
import { Kolam } from '@/components/ui/Kolam';
import { Screen } from '@/components/ui/Screen';
import { layout, Row } from '@/components/ui/Stacks';
import { Tag } from '@/components/ui/Tag';
import { GUTTERS } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

interface ConsoleFrameProps {
  staffRole: 'reviewer' | 'moderator';
  decidedTodayCount?: number;
  tabs?: ReactNode;
  children: ReactNode;
}

export function ConsoleFrame({
  staffRole,
  decidedTodayCount = 0,
  tabs,
  children,
}: ConsoleFrameProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Screen isWide>
      <Row isWrapping style={[layout.spread, styles.bar, { borderColor: colors.border }]}>
        <Row gap={12} isWrapping style={layout.shrink}>
          <Kolam name="logo" size={32} />
          <AppText variant="wordmark">{t('common.appName')}</AppText>
          {tabs ?? (
            <AppText role="heading" color="secondary">
              {t('staff.verificationTitle')}
            </AppText>
          )}
        </Row>
        <Row gap={12} isWrapping style={layout.shrink}>
          <AppText variant="caption" color="secondary">
            {t('staff.decidedToday', { total: decidedTodayCount })}
          </AppText>
          <View>
            <Tag icon="person-outline" text={t(`staff.${staffRole}`)} />
          </View>
          <SignOutButton />
        </Row>
      </Row>
      <OfflineBanner />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    paddingLeft: GUTTERS.form,
    paddingRight: 10,
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
