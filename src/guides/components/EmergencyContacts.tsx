import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SourceLinks } from '@/guides/components/SourceLinks';
import type { RescueNumber } from '@/guides/types';
import { callOrCopyNumber } from '@/platform/calling';
import {
  createThemedStyles,
  Icon,
  IconDisc,
  layoutStyles,
  radii,
  showToast,
  spacing,
  Text,
  Touchable,
} from '@/ui';

function ContactText({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View style={layoutStyles.fill}>
      <Text variant="heading" isTabular>
        {value}
      </Text>
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

/** VHF 16, which every guide gives, followed by the verified telephone numbers. */
export function EmergencyContacts({ numbers }: { numbers: RescueNumber[] }) {
  const { t } = useTranslation('guides');
  const styles = useStyles();

  async function callNumber(phone: string) {
    if ((await callOrCopyNumber(phone.replaceAll(' ', ''))) === 'copied') {
      showToast(t('guide.copied'));
    }
  }

  return (
    <>
      <View style={[styles.contact, styles.radio]}>
        <ContactText value={t('guide.vhf')} label={t('guide.vhfPurpose')} />
        <Icon name="radio-handheld" size={30} color="danger" style={styles.radioIcon} />
      </View>
      {numbers.map(({ service, phone, sources }, index) => (
        <View key={index} style={styles.number}>
          <Touchable
            aria-label={t('guide.callNumber', { service, phone })}
            onPress={() => callNumber(phone)}
            style={styles.contact}
          >
            <ContactText value={phone} label={service} />
            <IconDisc icon="phone" size={44} color="onAccent" backgroundColor="accent" />
          </Touchable>
          <SourceLinks sources={sources} />
        </View>
      ))}
      {numbers.length === 0 && <Text color="textSecondary">{t('guide.noNumbers')}</Text>}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  contact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  radio: { backgroundColor: colors.dangerTint },
  radioIcon: { marginRight: spacing.sm },
  number: { marginBottom: -spacing.sm },
}));
