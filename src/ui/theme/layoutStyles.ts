import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/ui/theme/tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  /** Full width on a phone, a centred column on a tablet. */
  readableWidth: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
});
