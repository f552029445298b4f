export const ACCENTS = /[\u0300-\u036f]/g;

/** A lower-case word as a keyboard without accents would type it. */
export function toPlainLetters(word) {
  if (!/[^ -~]/.test(word)) return word;
  return word.normalize("NFD").replace(ACCENTS, "").replace(/ı/g, "i").replace(/ß/g, "ss");
}
