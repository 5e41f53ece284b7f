/** Reads an email address and a sign-in code as people type or paste them. */

import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const emailSchema = z.string().trim().toLowerCase().max(254).email();

/** Returns the normalized address, or null. NFKC converts full-width characters. */
export function parseEmail(text) {
  return emailSchema.safeParse(text.normalize('NFKC')).data ?? null;
}

/** Returns the digits in `text`. Digits added to a complete `previousCode` start a new code. */
export function parseCode(text, previousCode = '') {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isNewCode = previousCode.length === CODE_LENGTH && digits.length > CODE_LENGTH;
  return (isNewCode ? digits.replace(previousCode, '') : digits).slice(0, CODE_LENGTH);
}
