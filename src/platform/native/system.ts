import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Alert, Appearance, Linking, Share } from 'react-native';

import type { ColorSchemePreference, Confirmation, SharedFile } from '@/platform/types';

export async function openDialer(phoneNumber: string): Promise<void> {
  // canOpenURL('tel:') is false without manifest entries, so the rejection is the only check.
  await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
}

export function openSettings(): Promise<void> {
  return Linking.openSettings();
}

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function setColorScheme(scheme: ColorSchemePreference): void {
  Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
}

export function confirm(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
