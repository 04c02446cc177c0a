export const LANGUAGES = ['en', 'fr', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A text that the server may have to say, in every language. `%{name}` marks a value. */
export type Wording = Readonly<Record<Language, string>>;
export type WordingValues = Readonly<Record<string, string | number>>;

export function say(wording: Wording, language: Language, values: WordingValues = {}): string {
  return wording[language].replace(/%\{(\w+)\}/g, (mark, name: string) => String(values[name] ?? mark));
}

/** The first language that we speak among tags such as `fr-CA`, most wanted first. */
export function pickLanguage(tags: readonly string[]): Language {
  for (const tag of tags) {
    const primary = tag.trim().toLowerCase().split(/[-_;]/)[0];
    const spoken = LANGUAGES.find((language) => language === primary);
    if (spoken) return spoken;
  }
  return 'en';
}
