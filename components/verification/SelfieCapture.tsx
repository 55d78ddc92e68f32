import { CameraView, useCameraPermissions } from 'expo-camera';
import { Image } from 'expo-image';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/common/ErrorState';
import { OpenSettingsButton } from '@/components/common/PermissionNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Note } from '@/components/ui/Note';
import { ScreenBody, ScreenFooter } from '@/components/ui/ScreenParts';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stacks';
import { RADII } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import { useAppState } from '@/hooks/useAppState';
import { getOptionLabel } from '@/utils/options';

import { useSelfie } from './useSelfie';

const TIPS = [
  { icon: 'sunny-outline', key: 'light' },
  { icon: 'scan-outline', key: 'hand' },
  { icon: 'glasses-outline', key: 'face' },
] as const;

export function SelfieCapture({ onSubmitted }: { onSubmitted: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const selfie = useSelfie(onSubmitted);
  const camera = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [permission, , readPermission] = useCameraPermissions({ get: false, request: true });

  // The member may come back from the device's settings with the camera allowed.
  const isDenied = permission?.granted === false;
  const isActive = useAppState() === 'active';
  useEffect(() => {
    if (isDenied && isActive) void readPermission();
  }, [isDenied, isActive, readPermission]);

  if (isDenied)
    return (
      <ScreenBody>
        <EmptyState
          kolam="small"
          title={t('verification.cameraDenied.title')}
          description={t('verification.cameraDenied.description')}
        >
          <OpenSettingsButton />
        </EmptyState>
      </ScreenBody>
    );
  if (selfie.gestureError)
    return (
      <ScreenBody>
        <ErrorState error={selfie.gestureError} onRetry={selfie.requestGesture} />
      </ScreenBody>
    );

  return (
    <>
      <ScreenBody gutter="form">
        {selfie.gesture ? (
          <AppText role="heading" variant="title">
            {getOptionLabel(t, 'Gesture', selfie.gesture)}
          </AppText>
        ) : (
          <Skeleton>
            <SkeletonBlock height={34} />
          </Skeleton>
        )}
        <View style={[styles.frame, { backgroundColor: colors.surface2 }]}>
          {permission?.granted && (
            <CameraView
              ref={camera}
              facing="front"
              mirror
              onCameraReady={() => setIsCameraReady(true)}
              style={StyleSheet.absoluteFill}
            />
          )}
          {selfie.uri !== undefined && (
            <Image
              accessibilityLabel={t('verification.selfie')}
              source={selfie.uri}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <Row style={styles.tips}>
          {TIPS.map(({ icon, key }) => (
            <Column key={key} gap={6} isFilling style={styles.tip}>
              <IconTile icon={icon} />
              <AppText variant="caption" weight="medium" isCentered>
                {t(`verification.tips.${key}`)}
              </AppText>
            </Column>
          ))}
        </Row>
        <Note isCentered text={t('verification.promise')} />
      </ScreenBody>
      <ScreenFooter gutter="form">
        {selfie.uri ? (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('verification.retake')}
              isDisabled={selfie.isBusy}
              onPress={selfie.discardSelfie}
            />
            <Button label={t('verification.submit')} isBusy={selfie.isBusy} onPress={selfie.submitSelfie} />
          </ButtonRow>
        ) : (
          <Button
            icon="camera"
            label={t('verification.capture')}
            isDisabled={!isCameraReady || !selfie.gesture}
            isBusy={selfie.isBusy}
            onPress={() => camera.current && selfie.captureSelfie(camera.current)}
          />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 280,
    marginVertical: 6,
    overflow: 'hidden',
    borderRadius: RADII.profileCard,
  },
  tips: { alignItems: 'flex-start', marginBottom: 6 },
  tip: { alignItems: 'center' },
});
