import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/ui/theme/ThemeProvider';

export function Separator({ style }: { style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return <View style={[{ height: 1, backgroundColor: colors.border }, style]} />;
}
