// Text for the user, as data: pure modules name a catalog entry and the screen translates it.
import type { Catalog } from '../locales/en';

type WithoutPluralSuffix<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

type LeafPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${LeafPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = LeafPaths<Catalog>;

export interface Message {
  key: MessageKey;
  params?: Record<string, string | number>;
}

export function isSameMessage(left: Message | null, right: Message | null): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

/** A zod error option whose message is a catalog key, so that a refused field names its rule. */
export function createRuleError(key: MessageKey): { error: MessageKey } {
  return { error: key };
}

/** An error with a technical message for the log and a reason for the screen. */
export class ReasonError extends Error {
  constructor(
    message: string,
    readonly reason: Message,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
