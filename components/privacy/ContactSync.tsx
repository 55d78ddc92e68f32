import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { useMe } from '@/context/MeContext';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useConnection';
import { type AddressBook, hashIdentifiers, readAddressBook } from '@/services/contacts';
import { api } from '@/store/api';

import { ContactAccessNotice } from './ContactAccessNotice';
import { usePhoneCountries } from './usePhoneCountries';

/** Uploads the hashed phone numbers that the contacts rule admits. */
export function ContactSync(): ReactNode {
  const { t } = useTranslation();
  const { run, isBusy } = useAction();
  const isOffline = useIsOffline();
  const countries = usePhoneCountries();
  const { contactHashCount } = useMe().privacy;
  const [access, setAccess] = useState<AddressBook['access']>();
  const [replaceContactHashes] = api.useReplaceContactHashesMutation();
  const storeHashes = (hashes: string[]): Promise<unknown> =>
    replaceContactHashes({ contactHashesInput: { hashes } }).unwrap();

  const syncContacts = async (): Promise<void> => {
    const addressBook = await readAddressBook(countries);
    setAccess(addressBook.access);
    if (addressBook.access === 'denied') return;
    await storeHashes(
      await hashIdentifiers([...new Set(addressBook.contacts.flatMap(({ phoneNumbers }) => phoneNumbers))]),
    );
  };

  const title = t('privacy.contacts.count', { count: contactHashCount });
  return (
    <>
      <NoticeCard icon="call-outline" title={title} description={t('privacy.contacts.hint')}>
        <ButtonRow>
          {contactHashCount > 0 && (
            <Button
              variant="secondary"
              isCompact
              label={t('common.remove')}
              isDisabled={isOffline}
              onPress={() => run(() => storeHashes([]))}
            />
          )}
          <Button
            isCompact
            label={t(contactHashCount > 0 ? 'privacy.contacts.update' : 'privacy.contacts.allow')}
            isBusy={isBusy}
            isDisabled={isOffline}
            onPress={() => run(syncContacts)}
          />
        </ButtonRow>
      </NoticeCard>
      <ContactAccessNotice access={access} />
    </>
  );
}
