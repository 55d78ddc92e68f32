import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { useAction } from '@/hooks/useAction';

/** Explains a denied permission and leads to the device's settings, the only place to undo a final denial. */
export function PermissionNotice({
  icon,
  title,
  description,
}: {
  icon: IconName;
  title: string;
  description: string;
}): ReactNode {
  const { t } = useTranslation();
  const { run } = useAction();
  return (
    <NoticeCard icon={icon} color="plus" title={title} description={description}>
      <Button
        variant="secondary"
        isCompact
        label={t('common.openSettings')}
        onPress={() => run(openSettings)}
      />
    </NoticeCard>
  );
}
