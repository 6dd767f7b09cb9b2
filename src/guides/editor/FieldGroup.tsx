import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, IconButton, layoutStyles, radii, spacing, Text } from '@/ui';

interface FieldGroupProps {
  title: string;
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

/** The fields of one removable item of a field array. */
export function FieldGroup({ title, removeLabel, onRemove, children }: FieldGroupProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <View style={[layoutStyles.row, styles.header]}>
        <Text variant="label" color="textSecondary" style={layoutStyles.fill}>
          {title}
        </Text>
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={removeLabel}
          onPress={onRemove}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
}));
