import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Note } from '@/components/ui/Note';
import { OptionCard } from '@/components/ui/OptionCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenParts';
import { TextField } from '@/components/ui/TextField';
import { GUTTERS } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useBackButton } from '@/hooks/useBackButton';
import type { DeviceContact } from '@/services/contacts';
import { toggleValue } from '@/utils/options';
import { normalizeText } from '@/utils/text';

import { useDenylistAdd } from './useDenylistAdd';

/** A full-screen overlay for choosing several contacts. Each adds all of their numbers and emails. */
export function ContactPicker({
  contacts,
  onClose,
}: {
  contacts: DeviceContact[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { run, isBusy } = useAction();
  const addPeople = useDenylistAdd();
  const [search, setSearch] = useState('');
  const [selection, setSelection] = useState<DeviceContact[]>([]);
  const searchText = normalizeText(search).toLowerCase();
  useBackButton(onClose);

  const addSelection = (): Promise<void> =>
    addPeople(
      selection.map(({ name, phoneNumbers, emails }) => ({
        label: name,
        identifiers: [...phoneNumbers, ...emails],
      })),
    ).then(onClose);

  return (
    <Screen>
      <Header isModal title={t('privacy.denylist.pick')} onBack={onClose} />
      <View style={styles.row}>
        <TextField
          label={t('privacy.denylist.search')}
          placeholder={t('privacy.denylist.searchHint')}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
        />
      </View>
      <FlashList
        data={contacts.filter(({ name }) => name.toLowerCase().includes(searchText))}
        extraData={selection}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <OptionCard
              isCheckbox
              title={item.name}
              isSelected={selection.includes(item)}
              onPress={() => setSelection(toggleValue(selection, item))}
            />
          </View>
        )}
        ListEmptyComponent={<Note isCentered text={t('privacy.denylist.noContacts')} />}
      />
      <ScreenFooter hasBorder>
        <Button
          label={t('privacy.denylist.addCount', { count: selection.length })}
          isDisabled={selection.length === 0}
          isBusy={isBusy}
          onPress={() => run(addSelection)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTERS.tab, paddingBottom: 8 },
});
