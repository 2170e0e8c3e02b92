import { z } from 'zod';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
/** Whitespace, and the invisible format characters that text copied from a contact card carries. */
const EMAIL_PADDING = /^[\s\p{Cf}]+|[\s\p{Cf}]+$/gu;
/** Arabic and Persian number pads type these. Each block starts at a multiple of 16. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Catches typing errors before a request. The server decides what is a valid address. */
export const emailFormSchema = z.object({
  email: z
    .string()
    .overwrite((email) => email.normalize('NFKC').replace(EMAIL_PADDING, '').toLowerCase())
    .max(MAX_EMAIL_LENGTH)
    .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/),
});

/**
 * Returns the code after the input's text changed from `previousCode` to `text`. A complete code
 * that is pasted or autofilled after some typed digits replaces them.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  return (appendedDigits.length >= CODE_LENGTH ? appendedDigits : digits).slice(0, CODE_LENGTH);
}
