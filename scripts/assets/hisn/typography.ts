/** Changes spacing and mark placement only: never a letter or a vowel's value. */
export function cleanText(text: string): string {
  return (
    text
      .replaceAll('\u0640', '')
      // NFKC also expands the presentation forms in some titles.
      .normalize('NFKC')
      // Older typing puts the marks of lam, and tanween, after the following alef.
      .replace(/لا([\u064B\u064E\u0651]+)/g, 'ل$1ا')
      .replace(/\u064E?(\u0651?)ا\u064B/g, '\u064B$1ا')
      .replace(/ *[,،] */g, '، ')
      .replace(/ *: */g, ': ')
      .replace(/ +([.؟\])])/g, '$1')
      .replace(/([[(]) +/g, '$1')
      .replace(/(^| )و /g, '$1و')
      .replace(/ +/g, ' ')
      .trim()
      .normalize('NFC')
  );
}

/** In the morning and evening lists, a second line is a Quran passage and a third line is its citation. */
export function bracketQuranLine(text: string): string {
  return text.replace(/\n(.*?)\.?(\n.*)?$/, '\n﴿$1﴾');
}

/** Replaces the source's double parentheses with guillemets, and drops a pair that wraps the whole text. */
export function formatQuotations(text: string): string {
  return text
    .replaceAll('((', '«')
    .replace(/\)\)(?!\))/g, '»')
    .replace(/^«([^«»]*)»\.?$/, '$1')
    .replace(/^\(((?:[^()]|\([^()]*\))*)\)\.?$/, '$1');
}

export function hasBalancedBrackets(text: string): boolean {
  return ['()', '[]', '«»', '﴿﴾'].every(
    ([opening, closing]) => text.split(opening).length === text.split(closing).length,
  );
}

/** NFC puts a vowel before its shadda. Arabic fonts are built for the typing order, shadda first. */
export function restoreMarkOrder(text: string): string {
  return text.replace(/([\u064B-\u0650])\u0651/g, '\u0651$1');
}
