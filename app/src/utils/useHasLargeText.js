import { useWindowDimensions } from 'react-native';

const LARGE_FROM = 1.2;

/** Whether the phone's text size is set so high that what usually shares a line needs its own. */
export const useHasLargeText = () => useWindowDimensions().fontScale >= LARGE_FROM;
