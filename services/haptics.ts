import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  selection: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  action: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export type HapticKind = keyof typeof FEEDBACK;

export function playHaptic(kind: HapticKind): void {
  void FEEDBACK[kind]();
}
