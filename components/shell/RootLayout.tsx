import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { useRefetchOnSync } from '@/hooks/useConnection';
import { api } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectSessionStage, type SessionStage } from '@/store/session';

import { AppearanceProvider } from './AppearanceProvider';
import { AppLock } from './AppLock';
import { LoadingScreen } from './LoadingScreen';
import { useScreenCaptureBlock } from './useScreenCaptureBlock';

export function RootLayout(): ReactNode {
  const stage = useAppSelector(selectSessionStage);
  const meQuery = api.useGetMeQuery(undefined, { skip: stage === 'signedOut' });
  useRefetchOnSync(() => stage !== 'signedOut' && meQuery.refetch());
  useScreenCaptureBlock(stage !== 'signedOut');

  return (
    <AppearanceProvider>
      <AppLock>
        <OverlayHost scope={stage}>
          {stage === 'loading' ? <LoadingScreen query={meQuery} /> : <RootStack stage={stage} />}
        </OverlayHost>
      </AppLock>
    </AppearanceProvider>
  );
}

function RootStack({ stage }: { stage: SessionStage }): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'member'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'suspended'}>
        <Stack.Screen name="suspended" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'reviewer' || stage === 'moderator'}>
        <Stack.Screen name="staff" />
      </Stack.Protected>
    </Stack>
  );
}
