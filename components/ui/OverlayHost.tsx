import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTERS, MAX_CONTENT_WIDTH, RADII } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { OverlayContext, type Overlays, type Toast } from '@/context/OverlayContext';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { layout } from './Stacks';

const TOAST_DURATION_MS = 4000;

let nextKey = 0;

function createKey(): number {
  nextKey += 1;
  return nextKey;
}

interface OverlayHostProps {
  /** An overlay is shown only under the scope in which it was opened, so none outlives a sign-out. */
  scope: string;
  children: ReactNode;
}

/** Renders the sheets, dialogs and the toast above the screens. */
export function OverlayHost({ scope, children }: OverlayHostProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [overlays, setOverlays] = useState<{ key: number; element: ReactNode }[]>([]);
  const [toast, setToast] = useState<Toast & { key: number }>();
  const [renderedScope, setRenderedScope] = useState(scope);
  if (scope !== renderedScope) {
    setRenderedScope(scope);
    setOverlays([]);
  }

  const [controls] = useState<Overlays>({
    showOverlay(render) {
      const key = createKey();
      const close = (): void => setOverlays((current) => current.filter((overlay) => overlay.key !== key));
      Keyboard.dismiss();
      setOverlays((current) => [...current, { key, element: render(close) }]);
    },
    showToast(newToast) {
      AccessibilityInfo.announceForAccessibility(newToast.text);
      setToast({ ...newToast, key: createKey() });
    },
  });

  return (
    <OverlayContext value={controls}>
      {/* A flattened view is created when aria-hidden is set, which moves every native screen to a new parent. */}
      <View collapsable={false} aria-hidden={overlays.length > 0} style={layout.fill}>
        {children}
      </View>
      {overlays.map(({ key, element }, index) => (
        <Animated.View
          key={key}
          aria-hidden={index < overlays.length - 1}
          entering={FadeIn.duration(200)}
          exiting={FadeOut.duration(200)}
          style={StyleSheet.absoluteFill}
        >
          {element}
        </Animated.View>
      ))}
      {toast && (
        <Snackbar
          key={toast.key}
          visible
          duration={toast.action ? 2 * TOAST_DURATION_MS : TOAST_DURATION_MS}
          onDismiss={() => setToast(undefined)}
          action={
            toast.action && { ...toast.action, textColor: colors.background, labelStyle: styles.actionLabel }
          }
          // At the top, where it covers no pinned button, tab or keyboard.
          wrapperStyle={[styles.toastWrapper, { top: insets.top }]}
          style={[styles.toast, { backgroundColor: colors.text }]}
        >
          <AppText weight="medium" color="background">
            {toast.text}
          </AppText>
        </Snackbar>
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  toastWrapper: { bottom: 'auto', alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH, paddingTop: 56 },
  toast: { marginHorizontal: GUTTERS.tab, borderRadius: RADII.slot },
  actionLabel: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 15,
    lineHeight: 24,
    textDecorationLine: 'underline',
  },
});
