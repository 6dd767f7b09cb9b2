import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppTheme } from '@/shell/components/AppTheme';
import { FullScreenMessage } from '@/shell/components/FullScreenMessage';

/** Replaces the root layout after a rendering error, so it provides its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <AppTheme>
      <FullScreenMessage
        icon="lifebuoy"
        tone="caution"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('actions.retry'), icon: 'refresh', onPress: retry }}
      />
    </AppTheme>
  );
}
