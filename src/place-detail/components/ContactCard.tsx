import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { useTranslation } from 'react-i18next';

import { callOrCopyNumber } from '@/platform/calling';
import { Button, ListGroup, ListRow, showToast } from '@/ui';

interface ContactCardProps {
  /** In E.164 form. */
  phone: string | null | undefined;
  vhfChannel: string | null;
}

export function ContactCard({ phone, vhfChannel }: ContactCardProps) {
  const { t } = useTranslation(['placeDetail', 'places']);
  if (!phone && !vhfChannel) return null;
  const number = phone && (parsePhoneNumberFromString(phone)?.formatInternational() ?? phone);

  async function callNumber(phoneNumber: string) {
    if ((await callOrCopyNumber(phoneNumber)) === 'copied') showToast(t('contact.copied'));
  }

  return (
    <ListGroup>
      {vhfChannel ? (
        <ListRow
          icon="radio-handheld"
          title={t('places:vhf', { channel: vhfChannel })}
          subtitle={t('contact.vhf')}
        />
      ) : null}
      {phone && number ? (
        <ListRow
          icon="phone-outline"
          title={number}
          subtitle={t('contact.phone')}
          trailing={
            <Button
              size="small"
              label={t('contact.call')}
              aria-label={t('contact.callLabel', { number })}
              onPress={() => void callNumber(phone)}
            />
          }
        />
      ) : null}
    </ListGroup>
  );
}
