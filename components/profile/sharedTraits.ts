import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import type { SharedTraits } from '@/store/api/generated';
import { formatList } from '@/utils/format';
import { getOptionLabel } from '@/utils/options';

interface Reason {
  icon: IconName;
  text: string;
}

/** Puts what two members share into words, the most telling first. */
export function listReasons(t: TFunction, shared: SharedTraits): Reason[] {
  const regions = shared.heritageRegions.map((region) => getOptionLabel(t, 'HeritageRegion', region));
  // Nearly everyone speaks English, so it is named only when it is the one language in common.
  const languages = shared.languages
    .filter((language) => language !== 'en' || shared.languages.length === 1)
    .map((language) => getOptionLabel(t, 'Language', language));

  const reasons: (Reason | false | undefined)[] = [
    regions.length > 0 && {
      icon: 'leaf',
      text: t('member.shared.roots', { regions: formatList(t, regions) }),
    },
    shared.intent && { icon: 'infinite', text: t(`member.shared.${shared.intent}`) },
    languages.length > 0 && {
      icon: 'chatbubbles',
      text: t('member.shared.languages', { languages: formatList(t, languages) }),
    },
    shared.familyInvolvement && { icon: 'people', text: t('member.shared.family') },
    shared.marriageTimeline && { icon: 'calendar', text: t('member.shared.timeline') },
    shared.religion && { icon: 'flower', text: t('member.shared.religion') },
    shared.diet && { icon: 'restaurant', text: t('member.shared.diet') },
  ];
  return reasons.filter((reason) => typeof reason === 'object');
}
