import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { useCardStyle } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { layout, Row } from '@/components/ui/Stacks';
import { Touchable } from '@/components/ui/Touchable';
import { useMe, useOwnProfile } from '@/context/MeContext';

import { getCompleteness } from './completeness';

export function CompletenessCard(): ReactNode {
  const { t } = useTranslation();
  const cardStyle = useCardStyle();
  const { fraction, nextItem } = getCompleteness(useOwnProfile().fields, useMe().photos.length);
  if (!nextItem) return null;

  const title = t(fraction >= 0.7 ? 'profile.completeness.nearlyThere' : 'profile.completeness.started');
  return (
    <Touchable
      onPress={() => router.navigate(nextItem === 'photos' ? '/photos' : '/edit-profile')}
      style={cardStyle}
    >
      <Row>
        <AppText weight="medium" style={layout.fill}>
          {title}
        </AppText>
        <AppText weight="bold">{`${Math.floor(fraction * 100)}%`}</AppText>
      </Row>
      <ProgressBar label={title} fraction={fraction} />
      <AppText variant="caption" color="secondary">
        {t(`profile.completeness.${nextItem}`)}
      </AppText>
    </Touchable>
  );
}
