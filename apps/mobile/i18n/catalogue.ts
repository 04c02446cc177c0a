/** A text that depends on `count`. English and French give `one` and `other`; Arabic all but `zero`. */
export interface PluralForms {
  /** Optional in every language: wording for exactly none. */
  zero?: string;
  one: string;
  two?: string;
  few?: string;
  many?: string;
  other: string;
}

/** The shape that French and Arabic must have: every English key, and no other. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : English[Key] extends PluralForms
      ? PluralForms
      : Translation<English[Key]>;
};

/** The dotted path of every text. */
export type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeysOf<Texts[Key]>}`;
}[keyof Texts & string];
