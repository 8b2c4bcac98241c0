import { useWindowDimensions } from 'react-native';
import { size } from '@/src/lib/theme';

export const useWideScreen = (): boolean => useWindowDimensions().width >= size.wideScreen;
