import { escapeRegExp } from "es-toolkit";
import type { Profile } from "../records/profile";

/** Stored in users' text, so it belongs to no language. */
const REDACTION_MARK = "[…]";
/** Cased letters only: scripts such as Chinese and Thai put no space around a name. */
const WORD_CHARACTER = String.raw`[\p{LC}\p{N}]\p{M}*`;
const OPTIONAL_ACCENTS = String.raw`\p{M}*`;
const WORD_SEPARATOR = String.raw`[\s.,'’_()-]+`;

function buildWordPatterns(name: string): string[] {
  const words =
    name
      .normalize("NFD")
      .replace(/\p{M}/gu, "")
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => [...word].map((letter) => letter + OPTIONAL_ACCENTS).join(""));
}

function buildWholeWordRegExp(pattern: string, flags: string): RegExp {
  return new RegExp(`(?<!${WORD_CHARACTER})${pattern}(?!${WORD_CHARACTER})`, flags);
}

function buildNameRegExp(name: string): RegExp {
  const wordPatterns = buildWordPatterns(name);
  // A one-word name such as "Will" or "Sol" is often an ordinary word too, so it has to match exactly.
  return wordPatterns.length > 1
    ? buildWholeWordRegExp(wordPatterns.join(WORD_SEPARATOR), "giu")
    : buildWholeWordRegExp(escapeRegExp(name.normalize("NFD")), "gu");
}

/**
 * Returns a function that removes the person's e-mail address and full name from a text, ignoring case
 * and accents. A text that has neither is returned unchanged.
 */
export function createRedactor(person: Pick<Profile, "full_name" | "email">): (text: string) => string {
  const emailRegExp = buildWholeWordRegExp(escapeRegExp(person.email), "giu");
  const nameRegExp = buildNameRegExp(person.full_name);
  return (text) => {
    const decomposedText = text.normalize("NFD");
    const redactedText = decomposedText
      .replace(emailRegExp, REDACTION_MARK)
      .replace(nameRegExp, REDACTION_MARK);
    return redactedText === decomposedText ? text : redactedText.normalize("NFC");
  };
}
