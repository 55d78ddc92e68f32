import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Header } from '@/components/ui/Header';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { LIMITS } from '@/constants/schema.generated';
import { useOwnProfile } from '@/context/MeContext';
import { useIsOffline } from '@/hooks/useConnection';
import { formatCity } from '@/utils/format';
import { formatOptions, getOptionLabel } from '@/utils/options';

import { CHOICE_DETAILS, type ChoiceDetail } from '../details';
import type { ProfileField } from '../fields/ProfileFieldForm';
import { ChoiceDetailRow, HeightRow, HeritageRow } from './detailRows';

function FieldRow({
  field,
  icon,
  value,
}: {
  field: ProfileField;
  icon: IconName;
  value: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsRow
      icon={icon}
      label={t(`profile.${field}.label`)}
      value={value || t('common.add')}
      valueColor={value ? 'secondary' : 'accentText'}
      isDisabled={useIsOffline()}
      onPress={() => router.navigate(`/edit-profile/${field}`)}
    />
  );
}

function renderDetailRows(group: ChoiceDetail['group']): ReactNode {
  return CHOICE_DETAILS.filter((detail) => detail.group === group).map((detail) => (
    <ChoiceDetailRow key={detail.name} detail={detail} />
  ));
}

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { fields, hasCoordinates } = useOwnProfile();
  const openPrompt = (index: number): void => router.navigate(`/edit-profile/prompts/${index}`);
  return (
    <Screen>
      <Header title={t('profile.edit.title')} />
      <OfflineBanner />
      <ScreenBody>
        <SettingsGroup title={t('profile.groups.basics')}>
          <FieldRow field="name" icon="person-outline" value={fields.displayName} />
          <FieldRow
            field="gender"
            icon="male-female-outline"
            value={getOptionLabel(t, 'Gender', fields.gender)}
          />
          <FieldRow
            field="interestedIn"
            icon="heart-outline"
            value={fields.interestedIn.map((gender) => t(`profile.interestedIn.${gender}`)).join(', ')}
          />
          <FieldRow field="city" icon="business-outline" value={formatCity(t, fields.city)} />
          <SettingsRow
            icon="locate-outline"
            label={t('profile.location.update')}
            description={t(hasCoordinates ? 'profile.location.shared' : 'profile.location.notShared')}
            onPress={() => router.navigate('/edit-profile/location')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('profile.groups.words')}>
          <FieldRow field="familyValues" icon="home-outline" value={fields.familyValues} />
          <FieldRow field="about" icon="reader-outline" value={fields.about} />
          {fields.prompts.map(({ key, answer }, index) => (
            <SettingsRow
              key={key}
              icon="chatbox-ellipses-outline"
              label={getOptionLabel(t, 'PromptKey', key)}
              value={answer}
              isDisabled={isOffline}
              onPress={() => openPrompt(index)}
            />
          ))}
          {fields.prompts.length < LIMITS.Prompts.max && (
            <SettingsRow
              icon="add"
              iconColor="accentText"
              label={t('profile.prompt.add')}
              description={t('profile.prompt.description')}
              isDisabled={isOffline}
              onPress={() => openPrompt(fields.prompts.length)}
            />
          )}
        </SettingsGroup>
        <SettingsGroup title={t('profile.groups.culture')}>
          <HeritageRow />
          <FieldRow
            field="languages"
            icon="language-outline"
            value={formatOptions(t, 'Language', fields.languages)}
          />
          {renderDetailRows('culture')}
        </SettingsGroup>
        <SettingsGroup title={t('profile.groups.future')}>
          <FieldRow field="intent" icon="infinite" value={getOptionLabel(t, 'Intent', fields.intent)} />
          {renderDetailRows('future')}
        </SettingsGroup>
        <SettingsGroup title={t('profile.groups.background')}>
          {renderDetailRows('background')}
          <FieldRow field="occupation" icon="briefcase-outline" value={fields.details.occupation} />
          <HeightRow />
        </SettingsGroup>
      </ScreenBody>
    </Screen>
  );
}
