import { useLocales } from 'expo-localization';
import { createFormatter, type Formatter } from '../utils/formatter';

// Constructing Intl formatters is slow on Hermes, so all components share one set per locale.
const formattersByLocale = new Map<string, Formatter>();

function getFormatter(locale: string): Formatter {
  const formatter = formattersByLocale.get(locale) ?? createFormatter(locale);
  formattersByLocale.set(locale, formatter);
  return formatter;
}

export function useFormat(): Formatter {
  const [{ languageTag }] = useLocales();
  return getFormatter(languageTag);
}
