import { Image } from 'expo-image';

const CORNER_RADIUS_RATIO = 0.225;

/** The app icon with rounded corners. Decorative: show the app name next to it. */
export function Logo({ size = 56 }: { size?: number }) {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={require('@/assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}
