import { codeSchema, tidyCode } from '@thataway/contract';

/** The code in whatever was typed or pasted, which may be a friend's whole message. */
export function readTypedCode(typed: string): string | undefined {
  const asTyped = codeSchema.safeParse(tidyCode(typed).replace(/\p{P}/gu, '')).data;
  // Inside a sentence only capitals count, or any six-letter word would pass for a code.
  return asTyped ?? typed.split(/[^\p{L}\d]+/u).find((word) => codeSchema.safeParse(word).success);
}
