import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguageSwitch } from '@/components/common/LanguageSwitch';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Kolam } from '@/components/ui/Kolam';
import { Note } from '@/components/ui/Note';
import { BrandScreen } from '@/components/ui/Screen';
import { ScreenBody, ScreenFooter } from '@/components/ui/ScreenParts';
import { layout, Row } from '@/components/ui/Stacks';

const PROMISES = [
  { icon: 'eye-off-outline', key: 'photos' },
  { icon: 'shield-checkmark-outline', key: 'city' },
  { icon: 'chatbubble-outline', key: 'messages' },
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <BrandScreen gradient="welcome">
      <ScreenBody gutter="form">
        <Row isWrapping style={[layout.spread, styles.topRow]}>
          <AppText variant="wordmark">{t('common.appName')}</AppText>
          <LanguageSwitch isOverGradient />
        </Row>
        <View style={styles.artwork}>
          <View style={StyleSheet.absoluteFill}>
            <Kolam name="large" size="100%" color="text" />
          </View>
        </View>
        <AppText role="heading" variant="display" style={styles.tagline}>
          {t('auth.welcome.tagline')}
        </AppText>
        {PROMISES.map(({ icon, key }) => (
          <Row key={key} gap={12}>
            <IconTile icon={icon} color="accentText" />
            <AppText style={layout.fill}>{t(`auth.welcome.${key}`)}</AppText>
          </Row>
        ))}
      </ScreenBody>
      <ScreenFooter gutter="form">
        <Button label={t('auth.welcome.signIn')} onPress={() => router.navigate('/sign-in')} />
        <Note isCentered text={t('auth.welcome.audience')} />
      </ScreenFooter>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  topRow: { paddingTop: 10 },
  artwork: { flexGrow: 1, minHeight: 110, marginVertical: 16, marginHorizontal: 12 },
  tagline: { marginBottom: 8 },
});
