import type { OwnerContact } from '../store/schemas/ownerContact';
import { parseLimitedText, type LimitedText } from './limitedText';
import { parsePhoneNumber, type PhoneNumberResult } from './phoneNumber';

const MAX_NAME_LENGTH = 40;
const MAX_MESSAGE_LENGTH = 120;

/** The text of each field, as typed. */
export type ContactDraft = Record<keyof OwnerContact, string>;

export interface ContactFormResult {
  name: LimitedText;
  phone: PhoneNumberResult;
  message: LimitedText;
  /** The parsed draft. `phone` is empty when the number cannot be parsed. */
  contact: OwnerContact;
  firstInvalidField: keyof ContactDraft | undefined;
}

export function parseContactForm(
  draft: ContactDraft,
  regionCode: string,
): ContactFormResult {
  const name = parseLimitedText(draft.name, MAX_NAME_LENGTH);
  const phone = parsePhoneNumber(draft.phone, regionCode);
  const message = parseLimitedText(draft.message, MAX_MESSAGE_LENGTH);
  const hasError = {
    name: name.excessLength > 0,
    phone: phone.error !== null,
    message: message.excessLength > 0,
  };
  return {
    name,
    phone,
    message,
    contact: {
      name: name.text,
      phone: phone.phoneNumber?.e164 ?? '',
      message: message.text,
    },
    firstInvalidField: (['name', 'phone', 'message'] as const).find(
      field => hasError[field],
    ),
  };
}
