type KeysOfAny<Union> = Union extends unknown ? keyof Union : never;

/** A union whose members can be asked for each other's fields, but cannot be written with them. */
export type Exclusive<Union, Keys extends PropertyKey = KeysOfAny<Union>> = Union extends unknown
  ? Union & Partial<Record<Exclude<Keys, keyof Union>, undefined>>
  : never;
