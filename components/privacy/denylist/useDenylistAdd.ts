import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/constants/schema.generated';
import { useOverlays } from '@/context/OverlayContext';
import { hashIdentifiers } from '@/services/contacts';
import { api } from '@/store/api';
import { truncateText } from '@/utils/text';

interface DenylistPerson {
  label: string;
  identifiers: string[];
}

/** Returns a function that hides the member from people. Only hashes of their numbers and emails leave the phone. */
export function useDenylistAdd(): (people: DenylistPerson[]) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [addDenylistEntries] = api.useAddDenylistEntriesMutation();

  return async (people) => {
    const entries = await Promise.all(
      people.map(async ({ label, identifiers }) => ({
        label: truncateText(label, LIMITS.DenylistLabel.max),
        hashes: await hashIdentifiers(identifiers),
      })),
    );
    while (entries.length > 0)
      await addDenylistEntries({
        denylistInput: { entries: entries.splice(0, LIMITS.DenylistEntries.max) },
      }).unwrap();
    showToast({ text: t('privacy.denylist.added') });
  };
}
