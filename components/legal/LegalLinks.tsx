import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';

export const LEGAL_ICONS = {
  'safety-tips': 'help-buoy-outline',
  terms: 'document-text-outline',
  privacy: 'lock-closed-outline',
  'child-safety': 'shield-outline',
} as const;

export type LegalDocument = keyof typeof LEGAL_ICONS;

export function LegalLinks({ title, documents }: { title?: string; documents: LegalDocument[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={title}>
      {documents.map((name) => (
        <SettingsRow
          key={name}
          icon={LEGAL_ICONS[name]}
          label={t(`legal.${name}.title`)}
          onPress={() => router.navigate(`/legal/${name}`)}
        />
      ))}
    </SettingsGroup>
  );
}
