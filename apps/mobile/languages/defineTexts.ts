type Translation<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : Translation<Texts[Key]>;
};

/** Makes the compiler check that English has every key that Japanese has. */
export function defineTexts<const Texts>(
  ja: Texts,
  en: Translation<Texts>,
): { ja: Texts; en: Translation<Texts> } {
  return { ja, en };
}
