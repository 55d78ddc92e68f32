import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stacks';
import { useHasLongText } from '@/hooks/useHasLongText';
import type { MemberProfile } from '@/store/api/generated';
import { formatCity, formatCountry } from '@/utils/format';
import { formatOptions } from '@/utils/options';

import { CHOICE_DETAILS, formatDetail, formatHeight } from '../details';

function listFacts(
  t: TFunction,
  { languages, city, heritageRegions, details }: MemberProfile,
): { label: string; value?: string }[] {
  return [
    { label: t('member.speaks'), value: formatOptions(t, 'Language', languages) },
    { label: t('member.livesIn'), value: `${formatCity(t, city)}, ${formatCountry(t, city.country)}` },
    {
      label: t('profile.details.heritageRegions'),
      value: formatOptions(t, 'HeritageRegion', heritageRegions),
    },
    ...CHOICE_DETAILS.map((detail) => ({
      label: t(`profile.details.${detail.name}`),
      value: formatDetail(t, detail, details),
    })),
    { label: t('profile.occupation.label'), value: details.occupation },
    {
      label: t('profile.details.heightCm'),
      value: details.heightCm ? formatHeight(t, details.heightCm) : undefined,
    },
  ].filter(({ value }) => value);
}

export function ProfileFacts({ profile }: { profile: MemberProfile }): ReactNode {
  const { t } = useTranslation();
  const hasLongText = useHasLongText();
  return (
    <Card style={styles.grid}>
      {listFacts(t, profile).map(({ label, value }) => (
        <Column key={label} accessible gap={2} style={hasLongText ? styles.fullWidth : styles.halfWidth}>
          <AppText variant="label" color="tertiary">
            {label}
          </AppText>
          <AppText>{value}</AppText>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, rowGap: 16 },
  halfWidth: { width: '50%', paddingRight: 10 },
  fullWidth: { width: '100%' },
});
