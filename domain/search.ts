/** Removes the differences that people do not mean: case, accents, spacing and curly quotes. */
export function foldText(text: string): string {
  return (
    text
      .normalize('NFKD')
      // Upper case also equates "ß" with "ss", and the two forms of sigma.
      .toUpperCase()
      .replace(/[\u0300-\u036f]|\ufe0f/g, '')
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/\s+/g, ' ')
      .trim()
  );
}
