import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GuideSource, RescueNumber } from '@/guides/types';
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

function SourceDate({ sources }: { sources: GuideSource[] }) {
  const { t } = useTranslation('guides');
  const years = sources.flatMap(({ year }) => year ?? []);
  return (
    <Text variant="caption" color="textSecondary">
      {years.length > 0
        ? t('guide.sourceYear', { year: Math.max(...years) })
        : t('guide.sourceUndated')}
    </Text>
  );
}

interface ContactTextProps {
  value: string;
  label: string;
  children?: ReactNode;
}

function ContactText({ value, label, children }: ContactTextProps) {
  return (
    <View style={layoutStyles.fill}>
      <Text variant="heading" isTabular>
        {value}
      </Text>
      <Text variant="detail">{label}</Text>
      {children}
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
      {numbers.map((number, index) => (
        <Touchable
          key={index}
          accessibilityHint={t('guide.callHint')}
          onPress={() => callNumber(number.phone)}
          style={styles.contact}
        >
          <ContactText value={number.phone} label={number.service}>
            <SourceDate sources={number.sources} />
          </ContactText>
          <IconDisc icon="phone" size={44} color="onAccent" backgroundColor="accent" />
        </Touchable>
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
}));
