import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTERS, TOUCH_TARGET } from '@/constants/layout';
import { PINNED_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/context/ThemeContext';
import { goBack } from '@/utils/navigation';

import { AppText, MaxFontScaleContext } from './AppText';
import { IconButton } from './IconButton';
import { layout, Row } from './Stacks';

interface HeaderProps {
  title?: string;
  /** Replaces the centred title. */
  children?: ReactNode;
  action?: ReactNode;
  isModal?: boolean;
  hasBorder?: boolean;
  onBack?: () => void;
}

export function Header({
  title,
  children,
  action,
  isModal,
  hasBorder,
  onBack = goBack,
}: HeaderProps): ReactNode {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <Row
      gap={12}
      style={[
        styles.header,
        hasBorder && { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
      ]}
    >
      <IconButton
        icon={isModal ? 'close' : 'arrow-back'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack}
      />
      <MaxFontScaleContext value={PINNED_FONT_SCALE}>
        <View style={layout.fill}>
          {children}
          {title !== undefined && (
            <AppText role="heading" variant="header" isCentered numberOfLines={2}>
              {title}
            </AppText>
          )}
        </View>
        {action ?? <View style={styles.spacer} />}
      </MaxFontScaleContext>
    </Row>
  );
}

export function TabHeader({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="title" style={styles.tabTitle}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTERS.tab, paddingTop: 8, paddingBottom: 12 },
  spacer: { width: TOUCH_TARGET },
  tabTitle: { paddingHorizontal: GUTTERS.tab + 4, paddingVertical: 14 },
});
