import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTintBorder } from '@/constants/colors';
import { GUTTERS, RADII, TOUCH_TARGET } from '@/constants/layout';
import { PINNED_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/context/ThemeContext';
import { useBackButton } from '@/hooks/useBackButton';

import { AppText, MaxFontScaleContext } from './AppText';
import { SurfaceContext } from './Card';
import { ScreenBody, ScreenFooter } from './ScreenParts';
import { layout, Row } from './Stacks';

const MAX_HEIGHT_FRACTION = 0.85;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  action?: ReactNode;
  footer?: ReactNode;
  /** Turns off closing by a drag, for a sheet whose `onClose` may ask first. */
  isGuarded?: boolean;
}

function SheetHandle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: getTintBorder(useColors().text) }]} />;
}

/** A bottom sheet, shown through `showOverlay`. It is dragged by its handle only, so sliders and lists inside it work. */
export function Sheet({ title, onClose, children, action, footer, isGuarded }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  useBackButton(onClose);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={[layout.fill, { backgroundColor: colors.backdrop }]}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose={!isGuarded}
        enableContentPanningGesture={false}
        onClose={onClose}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={[layout.contentColumn, styles.sheet, { backgroundColor: colors.surface1 }]}
      >
        <BottomSheetView
          style={{
            maxHeight: height * MAX_HEIGHT_FRACTION,
            paddingBottom: Math.max(insets.bottom, keyboardHeight),
          }}
        >
          <SurfaceContext value="surface2">
            <Row style={styles.titleRow}>
              <MaxFontScaleContext value={PINNED_FONT_SCALE}>
                <AppText role="heading" variant="subtitle" style={layout.fill}>
                  {title}
                </AppText>
                {action}
              </MaxFontScaleContext>
            </Row>
            <ScreenBody gutter="sheet">{children}</ScreenBody>
            {footer && <ScreenFooter gutter="sheet">{footer}</ScreenFooter>}
          </SurfaceContext>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { alignSelf: 'center', width: 40, height: 4, marginVertical: 10, borderRadius: RADII.pill },
  titleRow: { minHeight: TOUCH_TARGET, paddingHorizontal: GUTTERS.sheet, marginBottom: 8 },
});
