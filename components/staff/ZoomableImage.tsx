import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AuthenticatedImage } from '@/components/common/AuthenticatedImage';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Stacks';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useOverlays } from '@/context/OverlayContext';
import { useColors } from '@/context/ThemeContext';
import { useBackButton } from '@/hooks/useBackButton';

function ImageViewer({
  path,
  label,
  onClose,
}: {
  path: string;
  label: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  useBackButton(onClose);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      style={[layout.fill, { backgroundColor: COLORS.dark.background }]}
    >
      <Pressable role="button" aria-label={t('common.close')} onPress={onClose} style={layout.fill}>
        <AuthenticatedImage path={path} contentFit="contain" />
        <CornerIcon name="close" />
      </Pressable>
    </View>
  );
}

function CornerIcon({ name }: { name: IconName }): ReactNode {
  return (
    <View style={[styles.corner, { backgroundColor: useColors().photoControl }]}>
      <Icon name={name} size={18} color="onAccent" />
    </View>
  );
}

/** An image of a case, which fills the window when pressed. */
export function ZoomableImage({
  path,
  label,
  aspectRatio,
}: {
  path: string;
  label: string;
  aspectRatio: number;
}): ReactNode {
  const colors = useColors();
  const { showOverlay } = useOverlays();
  return (
    <Touchable
      aria-label={label}
      onPress={() => showOverlay((close) => <ImageViewer path={path} label={label} onClose={close} />)}
      style={[styles.frame, { aspectRatio, backgroundColor: colors.surface2 }]}
    >
      <AuthenticatedImage path={path} />
      <CornerIcon name="expand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADII.card },
  corner: { position: 'absolute', top: 10, right: 10, padding: 9, borderRadius: RADII.pill },
});
