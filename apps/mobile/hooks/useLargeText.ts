import { useWindowDimensions } from 'react-native';

const LARGE_SCALE = 1.3;

/** Whether text is set so large that labels no longer fit side by side. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale > LARGE_SCALE;
