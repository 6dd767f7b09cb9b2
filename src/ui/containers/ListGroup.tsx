import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Separator } from '@/ui/containers/Separator';
import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { radii, spacing } from '@/ui/theme/tokens';

/** Rows on one card, with a separator between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.surface, styles.first, styles.last]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One cell of a virtualised list that looks like a ListGroup. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Separator style={styles.separator} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  separator: { marginHorizontal: spacing.lg },
}));
