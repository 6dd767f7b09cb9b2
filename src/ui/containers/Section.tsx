import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/display/Text';
import { layoutStyles } from '@/ui/theme/layoutStyles';
import { spacing } from '@/ui/theme/tokens';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps) {
  return (
    <View style={[layoutStyles.row, styles.header]}>
      <Text role="heading" variant="label" color="textSecondary" style={layoutStyles.fill}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

interface SectionProps extends SectionHeaderProps {
  footer?: string;
  children: ReactNode;
}

export function Section({ title, trailing, footer, children }: SectionProps) {
  return (
    <View>
      <SectionHeader title={title} trailing={trailing} />
      <View style={styles.content}>
        {children}
        {footer ? (
          <Text variant="caption" color="textSecondary">
            {footer}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  content: { gap: spacing.sm },
});
