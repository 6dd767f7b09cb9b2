import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { fontFamilies } from '@/ui/theme/typography';

/** Font files by family name, in the form that `useFonts` takes. */
export const fontAssets = {
  [fontFamilies.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('@/assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semibold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('@/assets/fonts/Inter-Bold.ttf'),
  ...MaterialCommunityIcons.font,
};
