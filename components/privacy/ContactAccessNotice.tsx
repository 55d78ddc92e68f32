import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionNotice } from '@/components/common/PermissionNotice';
import type { AddressBook } from '@/services/contacts';

export function ContactAccessNotice({ access }: { access: AddressBook['access'] | undefined }): ReactNode {
  const { t } = useTranslation();
  if (access !== 'denied' && access !== 'limited') return null;
  return (
    <PermissionNotice
      icon="people-outline"
      title={t(`privacy.contacts.${access}.title`)}
      description={t(`privacy.contacts.${access}.description`)}
    />
  );
}
