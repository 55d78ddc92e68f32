import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Note } from '@/components/ui/Note';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { ScreenBody, ScreenFooter } from '@/components/ui/ScreenParts';
import { Column, layout } from '@/components/ui/Stacks';
import { Tag } from '@/components/ui/Tag';
import type { ColorName } from '@/constants/colors';
import { useOwnProfile } from '@/context/MeContext';
import { useIsOffline } from '@/hooks/useConnection';
import type { VerificationState, VerificationStatus } from '@/store/api/generated';
import { formatDate, formatTime } from '@/utils/dates';
import { goBack } from '@/utils/navigation';
import { getOptionLabel } from '@/utils/options';

const APPEARANCES: Record<VerificationState, { icon: IconName; color: ColorName }> = {
  none: { icon: 'checkmark-circle-outline', color: 'verified' },
  submitted: { icon: 'hourglass-outline', color: 'plus' },
  approved: { icon: 'checkmark-circle', color: 'verified' },
  rejected: { icon: 'close-circle-outline', color: 'error' },
  expired: { icon: 'time-outline', color: 'secondary' },
};

export function VerificationOverview({
  status,
  onStart,
}: {
  status: VerificationStatus;
  onStart: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const state = useOwnProfile().isVerified ? 'approved' : status.state;
  const { reason, nextSubmissionAt, remainingSubmissionCount } = status;
  const limitText = nextSubmissionAt
    ? t('verification.limitReached', {
        date: formatDate(t, nextSubmissionAt),
        time: formatTime(t, nextSubmissionAt),
      })
    : t('verification.remaining', { count: remainingSubmissionCount });

  return (
    <>
      <ScreenBody gutter="form">
        <Column gap={12} style={[layout.grow, layout.centered]}>
          <IconTile size={104} {...APPEARANCES[state]} />
          <AppText role="heading" variant="title" isCentered style={styles.title}>
            {t(`verification.${state}.title`)}
          </AppText>
          {reason && (
            <View>
              <Tag color="error" text={getOptionLabel(t, 'RejectionReason', reason)} />
            </View>
          )}
          <AppText color="secondary" isCentered>
            {t(`verification.${state}.description`)}
          </AppText>
        </Column>
        {state !== 'approved' && (
          <NoticeCard
            icon="lock-closed-outline"
            title={t('verification.promiseTitle')}
            description={t('verification.promise')}
          />
        )}
      </ScreenBody>
      <ScreenFooter gutter="form">
        {state === 'approved' ? (
          <Button label={t('common.done')} onPress={goBack} />
        ) : (
          <>
            <Note isCentered text={limitText} />
            <Button
              variant={state === 'submitted' ? 'secondary' : 'primary'}
              label={t(state === 'none' ? 'verification.start' : 'verification.again')}
              isDisabled={isOffline || remainingSubmissionCount === 0}
              onPress={onStart}
            />
          </>
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 12 },
});
