import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

/** Whether labels need more room than English at its default size, so that side-by-side layouts should stack. */
export function useHasLongText(): boolean {
  const { i18n } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return i18n.language === 'ta' || fontScale > 1.3;
}
