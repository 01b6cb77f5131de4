/** Input limits. Forms, callables and validation messages read them; firestore.rules repeats the sizes. */
export const LIMITS = {
  nameLength: 200,
  addressLength: 500,
  codeLength: 64,
  notesLength: 5_000,
  messageLength: 2_000,
  minReasonLength: 5,
  minPasswordLength: 8,
  minPhoneDigits: 7,
  maxPhoneDigits: 15,
  orderLineCount: 500,
  quantity: 9_999,
  discountPercent: 20,
  amountCents: 999_999_999_999,
  reportDayCount: 366,
  importRowCount: 50_000,
  importMegabytes: 20,
} as const;
