import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useIsOffline } from '@/hooks/useConnection';

export function OfflineBanner({ text }: { text?: string }): ReactNode {
  const { t } = useTranslation();
  return useIsOffline() && <Banner icon="cloud-offline-outline" text={text ?? t('common.offline')} />;
}
