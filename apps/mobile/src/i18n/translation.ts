import type * as zhHans from './zh-Hans';

type Strings<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Strings<Source[Key]>;
};

/** Exactly the keys that the Simplified Chinese text of `Area` has. */
export type Translation<Area extends keyof typeof zhHans> = Strings<(typeof zhHans)[Area]>;
