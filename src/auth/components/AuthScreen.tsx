import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/api/connectivity';
import { cancelSignIn, discardInterruptedAction } from '@/auth/guard';
import { WelcomeIllustration } from '@/notice/components/WelcomeIllustration';
import {
  Banner,
  Button,
  createThemedStyles,
  FloatingButton,
  layoutStyles,
  radii,
  sizes,
  spacing,
  Text,
} from '@/ui';

interface AuthScreenProps {
  title: string;
  message: string;
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting?: boolean;
  /** An error that belongs to no field. */
  errorMessage?: string;
  onClose?: () => void;
  /** Drawn below the submit button. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The back gesture and Android's back button bypass `cancelSignIn`. */
function useDiscardActionOnBack(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (data.action.type !== 'REPLACE') discardInterruptedAction();
      }),
    [navigation],
  );
}

/** A form panel under an illustration, which takes the height that form and keyboard leave. */
export function AuthScreen({
  title,
  message,
  submitLabel,
  onSubmit,
  isSubmitting,
  errorMessage,
  onClose = cancelSignIn,
  footer,
  children,
}: AuthScreenProps) {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  useDiscardActionOnBack();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
        <View aria-hidden style={styles.illustration}>
          <WelcomeIllustration />
        </View>
        <FloatingButton icon="close" label={t('common:actions.close')} onPress={onClose} />
      </View>
      <View style={styles.panel}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            layoutStyles.readableWidth,
            styles.content,
            { paddingBottom: insets.bottom + spacing.sm },
          ]}
        >
          <View style={styles.group}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text variant="detail" color="textSecondary">
              {message}
            </Text>
          </View>
          {children}
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          {!errorMessage && !isOnline && (
            <Banner tone="caution" icon="cloud-off-outline" message={t('offline')} />
          )}
          <View style={styles.group}>
            <Button label={submitLabel} onPress={onSubmit} isLoading={isSubmitting} />
            {footer}
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    flexGrow: 1,
    alignItems: 'flex-start',
    minHeight: sizes.mapControl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  illustration: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -radii.sheet,
    left: 0,
    overflow: 'hidden',
  },
  panel: {
    flexShrink: 1,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, paddingTop: spacing.md, paddingHorizontal: 20 },
  group: { gap: spacing.xs },
}));
