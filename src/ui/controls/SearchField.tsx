import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { BareInput, type BareInputProps } from '@/ui/controls/BareInput';
import { IconButton } from '@/ui/controls/IconButton';
import { Icon } from '@/ui/display/Icon';
import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/ui/theme/tokens';

interface SearchFieldProps extends Omit<BareInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  /** Draws a shadow instead of a border, for use over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ isFloating, style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, isFloating ? styles.floating : styles.bordered, style]}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <BareInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {inputProps.value === '' ? (
        <View style={styles.endPadding} />
      ) : (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label={t('form.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.mapControl,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  endPadding: { width: spacing.xs },
  floating: { boxShadow: shadows.floating },
  bordered: { borderWidth: 1, borderColor: colors.border },
}));
