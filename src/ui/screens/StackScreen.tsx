import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from '@/ui/screens/ScreenHeader';
import { BottomInsetContext, type RefreshHandler, ScrollContent } from '@/ui/screens/scrolling';
import { layoutStyles } from '@/ui/theme/layoutStyles';
import { useTheme } from '@/ui/theme/ThemeProvider';

interface StackScreenProps extends ScreenHeaderProps {
  /** A BottomBar or a Composer, pinned above the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` scroll by themselves, as a PagedList does. */
  isScrollable?: boolean;
  onRefresh?: RefreshHandler;
  backgroundColor?: 'background' | 'surface';
  children: ReactNode;
}

export function StackScreen({
  footer,
  isScrollable = true,
  onRefresh,
  backgroundColor = 'background',
  children,
  ...headerProps
}: StackScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms use
    // padding. The negative offset lets the keyboard cover the bottom safe-area padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[layoutStyles.fill, { backgroundColor: colors[backgroundColor] }]}
    >
      <ScreenHeader {...headerProps} />
      <BottomInsetContext value={footer ? 0 : insets.bottom}>
        <View style={layoutStyles.fill}>
          {isScrollable ? (
            <ScrollContent onRefresh={onRefresh}>{children}</ScrollContent>
          ) : (
            children
          )}
        </View>
      </BottomInsetContext>
      {footer}
    </KeyboardAvoidingView>
  );
}
