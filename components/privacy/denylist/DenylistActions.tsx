import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Note } from '@/components/ui/Note';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Column } from '@/components/ui/Stacks';
import { useOwnProfile } from '@/context/MeContext';
import { useOverlays } from '@/context/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useConnection';
import { type AddressBook, readAddressBook } from '@/services/contacts';

import { ContactAccessNotice } from '../ContactAccessNotice';
import { usePhoneCountries } from '../usePhoneCountries';
import { ContactPicker } from './ContactPicker';
import { TypedEntrySheet } from './TypedEntrySheet';

export function DenylistActions(): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const { run, isBusy } = useAction();
  const isDisabled = useIsOffline() || isBusy;
  const { country } = useOwnProfile().fields.city;
  const countries = usePhoneCountries();
  const [access, setAccess] = useState<AddressBook['access']>();

  const openContactPicker = async (): Promise<void> => {
    const addressBook = await readAddressBook(countries);
    setAccess(addressBook.access);
    if (addressBook.access !== 'denied')
      showOverlay((close) => <ContactPicker contacts={addressBook.contacts} onClose={close} />);
  };
  return (
    <Column gap={10} style={styles.actions}>
      <NoticeCard
        icon="eye-off-outline"
        title={t('privacy.denylist.heading')}
        description={t('privacy.denylist.explanation')}
      />
      <SettingsGroup>
        <SettingsRow
          icon="people-outline"
          label={t('privacy.denylist.pick')}
          isDisabled={isDisabled}
          onPress={() => run(openContactPicker)}
        />
        <SettingsRow
          icon="keypad-outline"
          label={t('privacy.denylist.type')}
          isDisabled={isDisabled}
          onPress={() => showOverlay((close) => <TypedEntrySheet initialCountry={country} onClose={close} />)}
        />
      </SettingsGroup>
      <ContactAccessNotice access={access} />
      <Note icon="alert-circle-outline" text={t('privacy.denylist.limit')} />
      <Note icon="chatbubbles-outline" text={t('privacy.shieldLimits')} />
      <SectionLabel text={t('privacy.denylist.listed')} style={styles.label} />
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { marginBottom: 8 },
  label: { marginTop: 12, marginHorizontal: 4 },
});
