import { z } from 'zod';

import { getCodeMessage } from '@/api/errorMessages';
import { formatDepth, parseCoordinates } from '@/geo';
import { i18n } from '@/i18n';
import { isCovered } from '@/place-form/coverage';
import { parsePhone, parseVhfChannel } from '@/place-form/parsing';
import { isFieldChanged, type PlaceFormValues, readDepth } from '@/place-form/values';
import { countCharacters } from '@/ui';

export const MAX_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 4000;
const MIN_NAME_LENGTH = 2;
const MAX_DEPTH_M = 100;

type FieldErrors = Partial<Record<keyof PlaceFormValues, string | false>>;

function checkPosition(values: PlaceFormValues): FieldErrors {
  if (!parseCoordinates(values.coordinates)) {
    return { coordinates: i18n.t('placeForm:errors.coordinates') };
  }
  return { lat: !isCovered(values) && getCodeMessage('outside_coverage') };
}

function checkDepths({ depthMinM, depthMaxM, depthUnit }: PlaceFormValues): FieldErrors {
  const [min, max] = [depthMinM, depthMaxM].map((text) => readDepth(text, depthUnit));
  const checkRange = (depth: number | null | undefined) =>
    (depth === undefined || (depth ?? 0) > MAX_DEPTH_M) &&
    i18n.t('placeForm:errors.depth', { limit: formatDepth(MAX_DEPTH_M, depthUnit) });
  const isReversed = typeof min === 'number' && typeof max === 'number' && min > max;
  return {
    depthMinM: checkRange(min),
    depthMaxM: checkRange(max) || (isReversed && getCodeMessage('depth_order')),
  };
}

function checkContact(values: PlaceFormValues, countryCode: string | undefined): FieldErrors {
  // A stored number has passed the server's check, and must not block an edit of another field.
  const phoneErrorCode =
    isFieldChanged(values, 'phone') && parsePhone(values.phone, countryCode).errorCode;
  const vhfErrorCode = parseVhfChannel(values.vhfChannel).errorCode;
  return {
    phone: phoneErrorCode && getCodeMessage(phoneErrorCode),
    vhfChannel: vhfErrorCode && getCodeMessage(vhfErrorCode),
  };
}

function checkText({ name, description }: PlaceFormValues): FieldErrors {
  const nameSchema = z.string().trim().min(MIN_NAME_LENGTH).max(MAX_NAME_LENGTH);
  return {
    name:
      !nameSchema.safeParse(name).success &&
      i18n.t('placeForm:errors.name', { min: MIN_NAME_LENGTH, max: MAX_NAME_LENGTH }),
    description:
      countCharacters(description) > MAX_DESCRIPTION_LENGTH &&
      i18n.t('placeForm:errors.description', { limit: MAX_DESCRIPTION_LENGTH }),
  };
}

/** `countryCode` is that of the position, when known, and reads a national phone number. */
export function createPlaceFormSchema(countryCode: string | undefined) {
  return z.custom<PlaceFormValues>().superRefine((values, context) => {
    const errors = {
      ...checkPosition(values),
      ...checkText(values),
      ...checkDepths(values),
      ...checkContact(values, countryCode),
    };
    for (const [name, message] of Object.entries(errors)) {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
  });
}
