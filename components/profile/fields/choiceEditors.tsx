import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import type { IconName } from '@/components/ui/Icon';
import { OptionCard } from '@/components/ui/OptionCard';
import { ENUM_VALUES } from '@/constants/schema.generated';
import type { Gender, Intent, ProfileInput } from '@/store/api/generated';
import { listOptions, toggleValue } from '@/utils/options';

export const INTENT_ICONS: Record<Intent, IconName> = {
  marriage: 'infinite',
  long_term: 'leaf-outline',
  open: 'trail-sign-outline',
};

const GENDER_ICONS: Record<Gender, IconName> = { woman: 'female', man: 'male', nonbinary: 'transgender' };
const REQUIRED = { required: true };

export function GenderEditor(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<ProfileInput, 'gender'>({ name: 'gender', rules: REQUIRED });
  return listOptions(t, 'Gender').map(({ value, label }) => (
    <OptionCard
      key={value}
      icon={GENDER_ICONS[value]}
      title={label}
      isSelected={field.value === value}
      onPress={() => field.onChange(value)}
    />
  ));
}

export function InterestedInEditor(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<ProfileInput, 'interestedIn'>({ name: 'interestedIn', rules: REQUIRED });
  return ENUM_VALUES.Gender.map((gender) => (
    <OptionCard
      key={gender}
      isCheckbox
      icon={GENDER_ICONS[gender]}
      title={t(`profile.interestedIn.${gender}`)}
      isSelected={field.value.includes(gender)}
      onPress={() => field.onChange(toggleValue(field.value, gender))}
    />
  ));
}

export function IntentEditor(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<ProfileInput, 'intent'>({ name: 'intent', rules: REQUIRED });
  return listOptions(t, 'Intent').map(({ value, label }) => (
    <OptionCard
      key={value}
      icon={INTENT_ICONS[value]}
      title={label}
      description={t(`profile.intent.${value}`)}
      isSelected={field.value === value}
      onPress={() => field.onChange(value)}
    />
  ));
}

export function LanguagesEditor(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<ProfileInput, 'languages'>({ name: 'languages', rules: REQUIRED });
  return <ChipGroup options={listOptions(t, 'Language')} values={field.value} onChange={field.onChange} />;
}

export function ReligionEditor(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<ProfileInput, 'details'>({ name: 'details' });
  const { religion } = field.value;
  return (
    <ChipGroup
      options={listOptions(t, 'Religion')}
      values={religion ? [religion] : []}
      maxCount={1}
      onChange={([value]) => field.onChange({ ...field.value, religion: value })}
    />
  );
}
