import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 900;

export function useIsWideConsole(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WIDTH;
}
