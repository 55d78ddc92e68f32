import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/common/Avatar';
import { NameLine } from '@/components/common/NameLine';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { IconButton } from '@/components/ui/IconButton';
import { layout, Row } from '@/components/ui/Stacks';
import { GUTTERS } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import type { MemberProfile } from '@/store/api/generated';
import { goBack } from '@/utils/navigation';

interface MemberHeaderProps {
  profile: MemberProfile;
  isOverPhoto: boolean;
  onOpenMenu: () => void;
}

/** Floating buttons over the photos, which become a solid bar once those have scrolled away. */
export function MemberHeader({ profile, isOverPhoto, onOpenMenu }: MemberHeaderProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const variant = isOverPhoto ? 'overPhoto' : 'surface';
  return (
    <View
      style={[styles.header, { paddingTop: top }, !isOverPhoto && { backgroundColor: colors.background }]}
    >
      {isOverPhoto && isFocused && <StatusBar style="light" />}
      <Row style={[layout.spread, styles.row]}>
        <IconButton icon="arrow-back" variant={variant} label={t('common.back')} onPress={goBack} />
        {!isOverPhoto && (
          <Row style={layout.shrink}>
            <Avatar photo={profile.photos[0]} size={28} />
            <NameLine
              variant="header"
              name={profile.displayName}
              age={profile.age}
              isVerified={profile.isVerified}
            />
          </Row>
        )}
        <IconButton
          icon="ellipsis-horizontal"
          variant={variant}
          label={t('common.more')}
          onPress={onOpenMenu}
        />
      </Row>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  row: { paddingHorizontal: GUTTERS.tab, paddingTop: 16, paddingBottom: 10 },
});
