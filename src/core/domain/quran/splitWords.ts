/** Splits Uthmani text into Mushaf words. The hizb ornament is not a word. */
export function splitWords(textUthmani: string): string[] {
  return textUthmani.replace(/۞\s*/, '').trim().split(/\s+/);
}
