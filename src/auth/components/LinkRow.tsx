import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/ui';

/** A centred, wrapping row of an optional `prompt` and text buttons. */
export function LinkRow({ prompt, children }: { prompt?: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      {prompt ? (
        <Text variant="detail" color="textSecondary">
          {prompt}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function LinkButton({ label, onPress }: { label: string; onPress: () => void }) {
  return <Button variant="plain" size="small" label={label} onPress={onPress} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
