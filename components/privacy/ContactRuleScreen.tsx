import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { OptionCard } from '@/components/ui/OptionCard';
import { ENUM_VALUES } from '@/constants/schema.generated';
import { useMe } from '@/context/MeContext';
import type { ContactRule } from '@/store/api/generated';

import { ContactSync } from './ContactSync';
import { PrivacyEditor } from './PrivacyEditor';

const ICONS: Record<ContactRule, IconName> = {
  anyone: 'earth-outline',
  verified: 'checkmark-circle-outline',
  liked: 'heart-outline',
  contacts: 'call-outline',
  matches: 'infinite',
  approved_requests: 'mail-outline',
};

export function ContactRuleScreen(): ReactNode {
  const { t } = useTranslation();
  const [rule, setRule] = useState(useMe().privacy.contactRule);
  return (
    <PrivacyEditor title={t('privacy.contactRule.title')} update={{ contactRule: rule }}>
      {ENUM_VALUES.ContactRule.map((value) => (
        <Fragment key={value}>
          <OptionCard
            icon={ICONS[value]}
            title={t(`privacy.contactRule.${value}.title`)}
            description={t(`privacy.contactRule.${value}.description`)}
            isSelected={rule === value}
            onPress={() => setRule(value)}
          />
          {value === 'contacts' && rule === value && <ContactSync />}
        </Fragment>
      ))}
      <Note icon="information-circle-outline" text={t('privacy.contactRule.note')} />
    </PrivacyEditor>
  );
}
