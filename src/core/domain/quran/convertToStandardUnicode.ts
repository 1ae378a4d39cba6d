/** The Hafs font draws these code points as open tanween. Other fonts draw them as unrelated vowel signs. */
const STANDARD_TANWEEN: Record<string, string> = {
  '\u0657': '\u064B',
  '\u065E': '\u064C',
  '\u0656': '\u064D',
};

/** Returns Uthmani text that reads correctly outside the Hafs font: in other apps and in speech. */
export function convertToStandardUnicode(textUthmani: string): string {
  return textUthmani.replace(/[\u0656\u0657\u065E]/g, (mark) => STANDARD_TANWEEN[mark]);
}
