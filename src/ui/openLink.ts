import { Linking } from 'react-native';

import { i18n } from '@/i18n';
import { showToast } from '@/ui/overlays/toast';

/** Opens `url` in the browser, and shows a toast if no app can open it. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t('common:linkFailed'), { tone: 'error' }));
}
