/** The keys of an English text table, less the `_one` plural forms, which Chinese does not have. */
export type ChineseTranslation<Source> = {
  [Key in keyof Source as Key extends `${string}_one` ? never : Key]: Source[Key] extends string
    ? string
    : ChineseTranslation<Source[Key]>;
};
