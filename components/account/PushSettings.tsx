import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionNotice } from '@/components/common/PermissionNotice';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useMe } from '@/context/MeContext';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useConnection';
import { api } from '@/store/api';

export function PushSettings(): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const { isPushEnabled } = useMe();
  const { run, isBusy } = useAction();
  const [isDenied, setIsDenied] = useState(false);
  const [updateAccount] = api.useUpdateAccountMutation();

  const togglePushes = async (): Promise<void> => {
    await updateAccount({ accountUpdate: { isPushEnabled: !isPushEnabled } }).unwrap();
    if (isPushEnabled) return setIsDenied(false);
    const token = await push.requestToken(true);
    setIsDenied(!token);
    if (token) await push.register(token);
  };
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="notifications-outline"
          label={t('account.push.label')}
          description={t('account.push.description')}
          isOn={isPushEnabled}
          isDisabled={useIsOffline() || isBusy}
          onPress={() => run(togglePushes)}
        />
      </SettingsGroup>
      {isDenied && (
        <PermissionNotice
          icon="notifications-off-outline"
          title={t('account.push.deniedTitle')}
          description={t('account.push.deniedDescription')}
        />
      )}
    </>
  );
}
