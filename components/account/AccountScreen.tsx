import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LanguageSwitch } from '@/components/common/LanguageSwitch';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { ContactCard } from '@/components/legal/ContactCard';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Header } from '@/components/ui/Header';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useMe } from '@/context/MeContext';
import { useIsOffline } from '@/hooks/useConnection';
import { api } from '@/store/api';
import type { IdentifierKind } from '@/store/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged, type ThemePreference } from '@/store/slices/preferences';
import { formatIdentifier } from '@/utils/identifier';

import { DeleteAccountRow, ExportRow, SignOutEverywhereRow } from './accountRows';
import { PushSettings } from './PushSettings';
import { useSignOut } from './useSignOut';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];
const IDENTIFIER_ICONS = { email: 'mail-outline', phone: 'call-outline' } as const;

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const me = useMe();
  const isOffline = useIsOffline();
  const theme = useAppSelector((state) => state.preferences.theme);
  const isPhoneAvailable = api.useGetClientConfigQuery().data?.isPhoneAvailable;
  const kinds: IdentifierKind[] = isPhoneAvailable || me.phone ? ['email', 'phone'] : ['email'];

  return (
    <Screen>
      <Header title={t('account.title')} />
      <OfflineBanner />
      <ScreenBody>
        <SettingsGroup>
          <SettingsRow
            icon="create-outline"
            label={t('profile.edit.title')}
            onPress={() => router.navigate('/edit-profile')}
          />
          {kinds.map((kind) => (
            <SettingsRow
              key={kind}
              icon={IDENTIFIER_ICONS[kind]}
              label={t(`auth.${kind}.label`)}
              value={me[kind] ? formatIdentifier(me[kind]) : t('common.add')}
              isDisabled={isOffline}
              onPress={() => router.navigate(`/account/${kind}`)}
            />
          ))}
        </SettingsGroup>
        <PushSettings />
        <SectionLabel text={t('account.language')} style={styles.label} />
        <LanguageSwitch />
        <SectionLabel text={t('account.theme.label')} style={styles.label} />
        <SegmentedControl
          label={t('account.theme.label')}
          options={THEMES.map((value) => ({ value, label: t(`account.theme.${value}`) }))}
          value={theme}
          onChange={(value) => dispatch(preferencesChanged({ theme: value }))}
        />
        <LegalLinks
          title={t('account.help')}
          documents={['safety-tips', 'terms', 'privacy', 'child-safety']}
        />
        <ContactCard />
        <SettingsGroup title={t('account.yourData')}>
          <ExportRow />
          <SettingsRow icon="log-out-outline" label={t('account.signOut.label')} onPress={useSignOut()} />
          <SignOutEverywhereRow />
          <DeleteAccountRow />
        </SettingsGroup>
        <Note isCentered color="tertiary" text={t('account.credits')} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 12, marginHorizontal: 4 },
});
