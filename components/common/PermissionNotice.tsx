import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { useAction } from '@/hooks/useAction';

interface PermissionNoticeProps {
  icon: IconName;
  title: string;
  description: string;
}

/** Leads to the device's settings, the only place to undo a final denial. */
export function OpenSettingsButton(props: Pick<ButtonProps, 'variant' | 'isCompact'>): ReactNode {
  const { t } = useTranslation();
  const { run } = useAction();
  return <Button {...props} label={t('common.openSettings')} onPress={() => run(openSettings)} />;
}

export function PermissionNotice(props: PermissionNoticeProps): ReactNode {
  return (
    <NoticeCard {...props} color="error">
      <OpenSettingsButton variant="secondary" isCompact />
    </NoticeCard>
  );
}
