import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAction } from '@/hooks/useAction';
import { api } from '@/store/api';

/** The operator's address, which comes from the server's configuration. */
export function ContactCard(): ReactNode {
  const { t } = useTranslation();
  const { run } = useAction();
  const email = api.useGetClientConfigQuery().data?.contactEmail;
  if (!email) return null;
  return (
    <SettingsGroup>
      <SettingsRow
        icon="mail-outline"
        label={t('legal.contact')}
        description={email}
        onPress={() => run(() => openURL(`mailto:${email}`))}
      />
    </SettingsGroup>
  );
}
