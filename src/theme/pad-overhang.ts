const THIN_SPACE = '\u2009';
/** The Cardo letters that extend up to 0.2 em to the left of their position. */
const OVERHANGING_FIRST_LETTER = /^[Jfgjp]/;

/** iOS and Android clip text to its box, which would cut the tail off the J of "Jesus". */
export function padOverhang(serifText: string): string {
  return OVERHANGING_FIRST_LETTER.test(serifText) ? THIN_SPACE + serifText : serifText;
}
