// Must give the same results and error codes as `server/roadstead/places/parsing.py`.
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

export type ParsedText = { value: string | null; errorCode?: string };

const MAX_VHF_CHANNEL = 88;
const MIN_PHONE_DIGIT_COUNT = 7;

const VHF_CHANNEL_PATTERN =
  /^(?:vhf[\s.:]*)?(?:(?:channel|canale?|ch)[\s.:]*)?0?(\d{1,2})\s*([ab]?)$/i;
const PHONE_CHARACTERS_PATTERN = /^(?:tel[.:\s]*)?([\d\s+().\-–/]+)$/i;
const PHONE_SEPARATOR_PATTERN = /[/,;+]|\bor\b|\s-\s/;

/** "Ch. 09" gives "9", and blank text gives null. */
export function parseVhfChannel(text: string): ParsedText {
  if (text.trim() === '') return { value: null };
  if ((text.match(/\d+/g) ?? []).length > 1) {
    return { value: null, errorCode: 'multiple_vhf_channels' };
  }
  const [, digits, suffix] = VHF_CHANNEL_PATTERN.exec(text.trim()) ?? [];
  const channel = Number(digits);
  return channel >= 1 && channel <= MAX_VHF_CHANNEL
    ? { value: `${channel}${suffix.toUpperCase()}` }
    : { value: null, errorCode: 'invalid_vhf_channel' };
}

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/**
 * Gives the E.164 form, or null for blank text. A leading 00 means + in every country. With no
 * `countryCode`, a national number is returned as typed, for the server to read.
 */
export function parsePhone(text: string, countryCode: string | undefined): ParsedText {
  if (text.trim() === '') return { value: null };
  const parts = text.split(PHONE_SEPARATOR_PATTERN);
  if (parts.filter((part) => countDigits(part) >= MIN_PHONE_DIGIT_COUNT).length > 1) {
    return { value: null, errorCode: 'multiple_phones' };
  }
  const invalidPhone = { value: null, errorCode: 'invalid_phone' };
  const number = PHONE_CHARACTERS_PATTERN.exec(text.trim())?.[1].replace(/^\(?(00|\+)/, '+');
  if (!number) return invalidPhone;

  const country = countryCode && isSupportedCountry(countryCode) ? countryCode : undefined;
  if (!country && !number.startsWith('+')) {
    return countDigits(number) >= MIN_PHONE_DIGIT_COUNT ? { value: number } : invalidPhone;
  }
  const phoneNumber = parsePhoneNumberFromString(number, country);
  return phoneNumber?.isPossible() ? { value: phoneNumber.number } : invalidPhone;
}
