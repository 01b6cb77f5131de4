import { maxBy, range, uniq } from "es-toolkit";
import { getPhoneKey, stripPhonePunctuation } from "./phone";

interface Searchable {
  name: string;
  phone?: string;
}

const MAX_KEY_LENGTH = 12;
const APOSTROPHES = /['’`´]/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
/** Letters that Unicode normalization does not decompose. */
const LETTER_FOLDS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  ł: "l",
  ı: "i",
  þ: "th",
  ς: "σ",
};

/** Lower case without accents: the form in which text is compared and sorted. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[^ -~]/g, (letter) => LETTER_FOLDS[letter] ?? letter)
    .trim();
}

function splitWords(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}

export function getQueryWords(query: string): string[] {
  return splitWords(query.replace(APOSTROPHES, ""));
}

/** "O'Brien" yields "obrien", "o" and "brien". */
export function getSearchWords(text: string): string[] {
  return uniq([...getQueryWords(text), ...splitWords(text)]);
}

export function matchesWords(searchWords: readonly string[], queryWords: readonly string[]): boolean {
  return queryWords.every((queryWord) => searchWords.some((word) => word.startsWith(queryWord)));
}

function getQueryDigits(query: string): string | null {
  const digits = getPhoneKey(stripPhonePunctuation(query));
  return /^\d+$/.test(digits) ? digits : null;
}

/** True when `query` is a part of the phone number, or each of its words starts a word of the name. */
export function matchesSearch({ name, phone = "" }: Searchable, query: string): boolean {
  const queryDigits = getQueryDigits(query);
  if (queryDigits !== null && getPhoneKey(phone).includes(queryDigits)) return true;
  return matchesWords(getSearchWords(name), getQueryWords(query));
}

function listPrefixes(text: string): string[] {
  const characters = [...text].slice(0, MAX_KEY_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(""));
}

/** The keys stored on a record: every word prefix of the name and every digit run of the phone. */
export function buildSearchKeys({ name, phone = "" }: Searchable): string[] {
  const phoneKey = getPhoneKey(phone);
  const phoneSuffixes = range(phoneKey.length).map((index) => phoneKey.slice(index));
  // The query "24/7" could be part of a phone number, so its key is "247".
  const nameNumbers = stripPhonePunctuation(name).match(/\d+/g) ?? [];
  return uniq([...getSearchWords(name), ...nameNumbers, ...phoneSuffixes].flatMap(listPrefixes));
}

/** The most selective stored key for `query`, or null for an empty query. `matchesSearch` checks the rest. */
export function getSearchKey(query: string): string | null {
  const term = getQueryDigits(query) ?? maxBy(getQueryWords(query), (word) => word.length) ?? "";
  return listPrefixes(term).at(-1) ?? null;
}
