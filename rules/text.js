// The code point of zero in each script whose digits phone keypads offer.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0xff10,
];

/** Trims text and drops what PostgreSQL cannot store: U+0000 and unpaired surrogates. */
export function cleanText(text) {
  return text.replace(/[\0\ud800-\udfff]/gu, "").trim();
}

export function countCharacters(text) {
  return Array.from(cleanText(text)).length;
}

/** "empty", "tooLong", or null when the text is fine. */
export function findTextFault(text, limit) {
  const length = countCharacters(text);
  if (length === 0) return "empty";
  return length > limit ? "tooLong" : null;
}

export function toAsciiDigits(text) {
  return text.replace(/[\u0660-\uff19]/g, (character) => {
    const codePoint = character.codePointAt(0);
    const zero = ZEROS.find((first) => codePoint >= first && codePoint <= first + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}
