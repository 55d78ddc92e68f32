import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useHasPlus, useMe } from '@/context/MeContext';

import { usePrivacyUpdate } from './usePrivacyUpdate';

const SWITCHES = {
  paused: { icon: 'pause-outline', needsPlus: false },
  ghostMode: { icon: 'moon-outline', needsPlus: true },
  incognito: { icon: 'glasses-outline', needsPlus: true },
  hideOnline: { icon: 'eye-off-outline', needsPlus: true },
  firstMove: { icon: 'paper-plane-outline', needsPlus: false },
  messageApproval: { icon: 'mail-unread-outline', needsPlus: false },
} as const;

export function PrivacySwitch({ name }: { name: keyof typeof SWITCHES }): ReactNode {
  const { t } = useTranslation();
  const isOn = useMe().privacy[name];
  const isLocked = !useHasPlus() && SWITCHES[name].needsPlus;
  const { updatePrivacy, isDisabled } = usePrivacyUpdate();
  return (
    <SettingsRow
      icon={SWITCHES[name].icon}
      label={t(`privacy.${name}.label`)}
      description={t(`privacy.${name}.description`)}
      isOn={isOn}
      isLocked={isLocked}
      isDisabled={isDisabled}
      onPress={() => (isLocked ? router.navigate('/plans') : updatePrivacy({ [name]: !isOn }))}
    />
  );
}

export function DenylistRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { denylistEntryCount } = useMe().privacy;
  return (
    <SettingsRow
      icon="people-outline"
      label={t('privacy.denylist.title')}
      description={t('privacy.denylist.description')}
      value={denylistEntryCount > 0 ? String(denylistEntryCount) : undefined}
      onPress={onPress}
    />
  );
}

export function ContactSettings({ onOpenContactRule }: { onOpenContactRule: () => void }): ReactNode {
  const { t } = useTranslation();
  const { contactRule } = useMe().privacy;
  return (
    <SettingsGroup title={t('privacy.groups.write')}>
      <SettingsRow
        icon="chatbubble-outline"
        label={t('privacy.contactRule.title')}
        description={t(`privacy.contactRule.${contactRule}.description`)}
        onPress={onOpenContactRule}
      />
      <PrivacySwitch name="firstMove" />
      <PrivacySwitch name="messageApproval" />
    </SettingsGroup>
  );
}
