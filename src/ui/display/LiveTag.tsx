import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/ui/display/Tag';
import { spacing } from '@/ui/theme/tokens';

/** The `trailing` of a StackScreen whose event stream is open. */
export function LiveTag() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Tag icon="circle-medium" tone="success" label={t('states.live')} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginRight: spacing.sm } });
