import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { BareInput } from '@/ui/controls/BareInput';
import { Touchable } from '@/ui/controls/Touchable';
import { Icon } from '@/ui/display/Icon';
import { CharacterCounter, countCharacters } from '@/ui/form/CharacterCounter';
import { FieldMessage } from '@/ui/form/Field';
import { BottomBar } from '@/ui/screens/BottomBar';
import { createThemedStyles, useTheme } from '@/ui/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/ui/theme/tokens';

/** Fraction of `characterLimit` from which the counter is shown. */
const COUNTER_THRESHOLD = 0.9;

interface ComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => unknown;
  /** Also the accessible name of the input. */
  placeholder: string;
  characterLimit: number;
  isSending?: boolean;
  errorMessage?: string | null;
  sendLabel?: string;
}

/** The message bar of a feed or a thread, for the `footer` of a StackScreen. */
export function Composer({
  value,
  onChangeText,
  onSend,
  placeholder,
  characterLimit,
  isSending = false,
  errorMessage,
  sendLabel,
}: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const characterCount = countCharacters(value);
  const isValid = value.trim() !== '' && characterCount <= characterLimit;

  return (
    <BottomBar>
      <FieldMessage error={errorMessage} />
      {characterCount >= characterLimit * COUNTER_THRESHOLD && (
        <CharacterCounter text={value} limit={characterLimit} />
      )}
      <View style={styles.row}>
        <BareInput
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          value={value}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <Touchable
          aria-label={sendLabel ?? t('actions.send')}
          aria-busy={isSending}
          disabled={!isValid || isSending}
          onPress={() => onSend()}
          style={[
            styles.send,
            { backgroundColor: isValid || isSending ? colors.accent : colors.fill },
          ]}
        >
          {isSending ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon name="arrow-up" size={24} color={isValid ? 'onAccent' : 'textSecondary'} />
          )}
        </Touchable>
      </View>
    </BottomBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.fill,
  },
  send: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
}));
