import { useFocusEffect, useNavigation } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/ui/controls/Button';
import { Banner } from '@/ui/display/Banner';
import { ActionMenu } from '@/ui/overlays/ActionMenu';
import { BottomBar } from '@/ui/screens/BottomBar';
import { goBack } from '@/ui/screens/goBack';
import type { ScreenHeaderProps } from '@/ui/screens/ScreenHeader';
import { ScrollContent } from '@/ui/screens/scrolling';
import { StackScreen } from '@/ui/screens/StackScreen';
import { spacing } from '@/ui/theme/tokens';
import type { Action } from '@/ui/types';

interface FormScreenProps extends Omit<ScreenHeaderProps, 'leading'> {
  submitLabel: string;
  onSubmit: () => unknown;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  /** An error that belongs to no field, shown above the submit button. */
  errorMessage?: string | null;
  /** When true, leaving through Cancel or the system back action asks for confirmation. */
  isDirty?: boolean;
  /** Called when the user confirms discarding, before `onCancel`. */
  onDiscard?: () => void;
  /** Leaves the screen. Defaults to going back. */
  onCancel?: () => void;
  secondaryAction?: Action;
  children: ReactNode;
}

/** While `isActive`, disables the iOS back gesture and routes Android's back action to `onBack`. */
function useSystemBackGuard(isActive: boolean, onBack: () => void): void {
  const navigation = useNavigation();

  useEffect(() => navigation.setOptions({ gestureEnabled: !isActive }), [navigation, isActive]);

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [isActive, onBack]),
  );
}

export function FormScreen({
  submitLabel,
  onSubmit,
  isSubmitting,
  isSubmitDisabled,
  errorMessage,
  isDirty = false,
  onDiscard,
  fallbackHref,
  onCancel = () => goBack(fallbackHref),
  secondaryAction,
  children,
  ...headerProps
}: FormScreenProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const confirmDiscard = useCallback(() => {
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  }, []);
  useSystemBackGuard(isDirty, confirmDiscard);

  function discardChanges() {
    onDiscard?.();
    onCancel();
  }

  return (
    <StackScreen
      {...headerProps}
      backgroundColor="surface"
      isScrollable={false}
      leading={
        <Button
          label={t('actions.cancel')}
          variant="plain"
          size="small"
          onPress={isDirty ? confirmDiscard : onCancel}
          style={styles.cancel}
        />
      }
      footer={
        <BottomBar>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <View style={styles.actions}>
            {secondaryAction && (
              <Button
                {...secondaryAction}
                variant="neutral"
                isDisabled={isSubmitting}
                style={styles.secondaryAction}
              />
            )}
            <Button
              label={submitLabel}
              onPress={onSubmit}
              isLoading={isSubmitting}
              isDisabled={isSubmitDisabled}
              style={styles.submit}
            />
          </View>
        </BottomBar>
      }
    >
      <ScrollContent gap={20}>{children}</ScrollContent>
      <ActionMenu
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title={t('form.discardTitle')}
        cancelLabel={t('form.keepEditing')}
        actions={[
          {
            label: t('actions.discard'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: discardChanges,
          },
        ]}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // Side by side, the submit button takes the spare width. Otherwise each button fills a line.
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  secondaryAction: { flexGrow: 1 },
  submit: { flexGrow: 1000, maxWidth: '100%' },
  cancel: { marginLeft: spacing.xs },
});
