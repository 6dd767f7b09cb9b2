import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { radii } from '@/ui/theme/tokens';

interface AvatarProps {
  /** Null for a guest or a deleted account. */
  name: string | null;
  uri?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const initialWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  // Array.from splits by code point, which keeps a surrogate pair whole.
  return initialWords
    .map((word = '') => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** The initials stay under the photo, so they show while it loads and when it cannot. */
export function Avatar({ name, uri, size = 40 }: AvatarProps) {
  const styles = useStyles();
  if (name === null) {
    return <IconDisc icon="account" size={size} color="textSecondary" backgroundColor="fill" />;
  }
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        weight="semibold"
        color="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
}));
