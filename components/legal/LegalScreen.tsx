import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenParts';

import { ContactCard } from './ContactCard';
import { LEGAL_ICONS, type LegalDocument } from './LegalLinks';

export function LegalScreen(): ReactNode {
  const { t } = useTranslation();
  const { document } = useLocalSearchParams<{ document: LegalDocument }>();
  if (!Object.hasOwn(LEGAL_ICONS, document)) return <Redirect href="/" />;

  const sections: Record<string, { heading: string; text: string }> = t(`legal.${document}.sections`, {
    returnObjects: true,
  });
  return (
    <Screen>
      <Header title={t(`legal.${document}.title`)} />
      <ScreenBody>
        {Object.values(sections).map(({ heading, text }) => (
          <Card key={heading}>
            <AppText role="heading" variant="header">
              {heading}
            </AppText>
            <AppText color="secondary" selectable>
              {text}
            </AppText>
          </Card>
        ))}
        <ContactCard />
      </ScreenBody>
    </Screen>
  );
}
