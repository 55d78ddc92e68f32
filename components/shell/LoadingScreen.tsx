import type { ReactNode } from 'react';

import { SignOutButton } from '@/components/account/SignOutButton';
import { QueryFallback, type QueryStatus } from '@/components/common/QueryFallback';
import { Kolam } from '@/components/ui/Kolam';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody, ScreenFooter } from '@/components/ui/ScreenParts';
import { Skeleton } from '@/components/ui/Skeleton';
import { layout } from '@/components/ui/Stacks';

/** Shown while a signed-in account loads with nothing cached. */
export function LoadingScreen({ query }: { query: QueryStatus }): ReactNode {
  return (
    <Screen>
      <ScreenBody>
        <QueryFallback
          query={query}
          skeleton={
            <Skeleton style={[layout.fill, layout.centered]}>
              <Kolam name="logo" size={96} />
            </Skeleton>
          }
        />
      </ScreenBody>
      <ScreenFooter>
        <SignOutButton />
      </ScreenFooter>
    </Screen>
  );
}
