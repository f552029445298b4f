import { SIGN_IN_CODE_DIGITS } from "./limits.js";
import { toAsciiDigits } from "./text.js";

const LONGEST_ADDRESS = 254;
const ADDRESS = /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

/** The address as it is stored, or null if the text is not one address. */
export function parseEmail(text) {
  // A Turkish keyboard capitalises "i" as "İ", which lower-cases to two code points.
  const address = text.normalize("NFKC").trim().replace(/İ/g, "i").toLowerCase();
  return address.length <= LONGEST_ADDRESS && ADDRESS.test(address) ? address : null;
}

/** The code's digits, or null if the text is not a whole code. */
export function parseSignInCode(text) {
  const digits = toAsciiDigits(text).replace(/[\s-]/g, "");
  return digits.length === SIGN_IN_CODE_DIGITS && /^\d+$/.test(digits) ? digits : null;
}
