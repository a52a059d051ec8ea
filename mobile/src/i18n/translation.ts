type PluralForm = `${string}_one`;

/**
 * The shape of English strings, for another language to match: a missing or stray key fails the type check.
 * Languages without a singular leave out the `_one` forms.
 */
export type Translation<T> = {
  [K in keyof T as K extends PluralForm ? never : K]: T[K] extends string ? string : Translation<T[K]>;
} & { [K in keyof T as K extends PluralForm ? K : never]?: string };
