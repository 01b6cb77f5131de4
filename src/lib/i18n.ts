// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { en } from "@/locales/en";
import { es } from "@/locales/es";
import { LOCALES, type DecimalSeparator, type Locale } from "@domain";

const DEFAULT_LOCALE: Locale = "en";

function parseLocale(languageCode: string | null): Locale | undefined {
  return LOCALES.find((locale) => locale === languageCode);
}

/** The first of the phone's preferred languages that the app has. */
export function getDeviceLocale(): Locale {
  return (
    getLocales()
      .map(({ languageCode }) => parseLocale(languageCode))
      .find(Boolean) ?? DEFAULT_LOCALE
  );
}

/** Follows the phone's region, not the app's language: Spain writes 12,5 and Mexico 12.5. */
export function getDeviceDecimalSeparator(): DecimalSeparator {
  return getLocales()[0].decimalSeparator === "," ? "," : ".";
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: getDeviceLocale(),
  fallbackLng: DEFAULT_LOCALE,
  initAsync: false,
  // React renders the result as text, so HTML escaping would show up on screen.
  interpolation: { escapeValue: false },
});
