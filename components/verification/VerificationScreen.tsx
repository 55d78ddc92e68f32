import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { useRefetchOnSync } from '@/hooks/useConnection';
import { api } from '@/store/api';

import { SelfieCapture } from './SelfieCapture';
import { VerificationOverview } from './VerificationOverview';

export function VerificationScreen(): ReactNode {
  const { t } = useTranslation();
  const [isCapturing, setIsCapturing] = useState(false);
  const query = api.useGetVerificationQuery();
  useRefetchOnSync(query.refetch);
  return (
    <Screen>
      <Header isModal title={t('verification.title')} />
      <OfflineBanner />
      {!query.data && (
        <ScreenBody>
          <QueryFallback query={query} />
        </ScreenBody>
      )}
      {query.data &&
        (isCapturing ? (
          <SelfieCapture onSubmitted={() => setIsCapturing(false)} />
        ) : (
          <VerificationOverview status={query.data} onStart={() => setIsCapturing(true)} />
        ))}
    </Screen>
  );
}
