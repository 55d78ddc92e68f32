import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { MeContext } from '@/context/MeContext';
import { selectMe } from '@/store/api/selectors';
import { useAppSelector } from '@/store/hooks';

import { useAccountLocale } from './useAccountLocale';
import { useMatchAnnouncement } from './useMatchAnnouncement';
import { useSocketConnection } from './useSocketConnection';

export function PlainStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** Provides the signed-in account, and unmounts its screens as soon as there is none. */
function RequireMe({ children }: { children: ReactNode }): ReactNode {
  const me = useAppSelector(selectMe);
  return me && <MeContext value={me}>{children}</MeContext>;
}

export function OnboardingLayout(): ReactNode {
  return (
    <RequireMe>
      <PlainStack />
    </RequireMe>
  );
}

export function MemberLayout(): ReactNode {
  useSocketConnection();
  useMatchAnnouncement();
  useAccountLocale();
  // None of these is a native modal, which on iOS would sit above the sheets and the app lock.
  return (
    <RequireMe>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="match/[conversationId]" options={{ animation: 'fade' }} />
        <Stack.Screen name="plans" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="verification" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </RequireMe>
  );
}
