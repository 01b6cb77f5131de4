import { LIMITS } from "./limits";

const STORED_PHONE = new RegExp(`^\\+?\\d{${LIMITS.minPhoneDigits},${LIMITS.maxPhoneDigits}}$`);
/** Includes the invisible direction marks that contact apps put around a copied number. */
const PHONE_PUNCTUATION = /[\s()./\p{Pd}\p{Cf}]/gu;
/** The "(0)" of "+44 (0)20 …" is not dialled after a country code. */
const TRUNK_PREFIX = /^(\D*(?:\+|00)\d{1,3}\D*)\(0\)/;
const COUNTRY_CODE = /^(?:\+|00)\d{1,3}/;

export function stripPhonePunctuation(text: string): string {
  return text.replace(TRUNK_PREFIX, "$1").replace(PHONE_PUNCTUATION, "");
}

/** A slash after an area code is punctuation. After a whole number it starts another one: "555-0142/43". */
function hasSecondNumber(text: string): boolean {
  const [firstPart = "", secondPart] = text.trim().split(/[/\n]/);
  const nationalDigits = stripPhonePunctuation(firstPart).replace(COUNTRY_CODE, "");
  return Boolean(secondPart) && nationalDigits.length >= LIMITS.minPhoneDigits;
}

export function normalizePhone(text: string): string | null {
  const phone = stripPhonePunctuation(text);
  return STORED_PHONE.test(phone) && !hasSecondNumber(text) ? phone : null;
}

/** Digits only, so that "+33…" and "0033…" compare equal. */
export function getPhoneKey(phone: string): string {
  return phone.replace("+", "00");
}
