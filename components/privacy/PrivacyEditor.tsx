import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody, ScreenFooter } from '@/components/ui/ScreenParts';
import { useMe } from '@/context/MeContext';
import { useIsOffline } from '@/hooks/useConnection';
import type { PrivacyUpdate } from '@/store/api/generated';

import { usePrivacyUpdate } from './usePrivacyUpdate';

interface PrivacyEditorProps {
  title: string;
  /** The settings as the screen shows them. They are stored only on Save. */
  update: PrivacyUpdate;
  children: ReactNode;
}

/** A screen that edits some privacy settings, with a pinned Save. */
export function PrivacyEditor({ title, update, children }: PrivacyEditorProps): ReactNode {
  const { t } = useTranslation();
  const { privacy } = useMe();
  const isOffline = useIsOffline();
  const { updatePrivacy, isBusy } = usePrivacyUpdate();
  const hasChanges = Object.entries(update).some(
    ([name, value]) => privacy[name as keyof PrivacyUpdate] !== value,
  );
  const leaveScreen = useDiscardGuard(hasChanges);
  return (
    <Screen>
      <Header title={title} />
      <OfflineBanner />
      <ScreenBody>{children}</ScreenBody>
      <ScreenFooter>
        <Button
          label={t('common.save')}
          isDisabled={!hasChanges || isOffline}
          isBusy={isBusy}
          onPress={() => updatePrivacy(update, leaveScreen)}
        />
      </ScreenFooter>
    </Screen>
  );
}
