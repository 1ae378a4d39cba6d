type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ExpandPlural<Key> = Key extends `${infer Base}_other` ? `${Base}_${PluralForm}` : Key;

/** The keys of an English file, with each plural expanded to the six Arabic forms. */
export type ArabicTranslation<English> = {
  [Key in keyof English as ExpandPlural<Key>]: English[Key] extends string
    ? string
    : ArabicTranslation<English[Key]>;
};
