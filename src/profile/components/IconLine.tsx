import { StyleSheet, View } from 'react-native';

import { type ColorName, Icon, type IconName, layoutStyles, spacing, Text } from '@/ui';

interface IconLineProps {
  icon: IconName;
  text: string;
  iconColor?: ColorName;
  textColor?: ColorName;
}

export function IconLine({ icon, text, iconColor = 'accent', textColor }: IconLineProps) {
  return (
    <View style={styles.line}>
      <Icon isInline name={icon} color={iconColor} />
      <Text variant="detail" color={textColor} style={layoutStyles.fill}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: spacing.sm } });
