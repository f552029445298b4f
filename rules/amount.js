import { CURRENCIES } from "./currencies.js";
import { toAsciiDigits } from "./text.js";

const LONGEST_AMOUNT = 40;
const CURRENCY_SIGN = /^([a-z]{0,3}\$|[£¥฿֏៛\u20a0-\u20c0])$/;
const CURRENCY_WORDS = `dollar dollars euro euros fr franc francs franken ft kr kč lei lira peso
  pesos pound pounds r rand reais rm rp rs rupee rupees s/ sfr tl yen zl zł грн р руб 元 円 원`.split(
  /\s+/,
);

/**
 * A price as someone typed it, as a number of 0 or more, or null if it is not one. "8,50" and
 * "8.50" mean the same everywhere. Only a form such as "1,250" is left to the locale.
 */
export function parseAmount(text, locale) {
  if (typeof text !== "string" || text.trim().length > LONGEST_AMOUNT) return null;
  const plain = toAsciiDigits(text.replace(/[²³¹]/g, "?").normalize("NFKC"))
    .replace(/[\u061c\u200b-\u200f]/g, "")
    .replace(/[٬'’]/g, " ")
    .replace(/،/g, ",")
    .replace(/。/g, ".")
    .toLowerCase()
    // The stop in "Rs. 50" ends a word, and "12,-" is a whole price.
    .replace(/([a-zа-яłč])\./g, "$1")
    .replace(/(\d)[.,][-–—]+/, "$1");
  const [, before, figure, after] =
    /^([^\d.,٫]*)([.,٫]?\d(?:[\d.,٫ ]*[\d.,٫])?)([^\d.,٫]*)$/.exec(plain) ?? [];
  if (!figure || !isCurrencyOrBlank(before) || !isCurrencyOrBlank(after)) return null;
  return readFigure(figure.replace(/ *([.,٫]) */g, "$1").replace(/ +/g, " "), locale);
}

function isCurrencyOrBlank(text) {
  return text
    .split(/\s+/)
    .filter(Boolean)
    .every(
      (word) =>
        CURRENCY_SIGN.test(word) ||
        CURRENCY_WORDS.includes(word) ||
        CURRENCIES.includes(word.toUpperCase()),
    );
}

function readFigure(figure, locale) {
  const [, whole, mark, fraction] = /^(.*)([.,٫])(\d*)$/.exec(figure) ?? [];
  const asWhole = readWhole(figure);
  const wholePart = mark && !whole.includes(mark) ? readWhole(whole || "0") : null;
  const asDecimal = wholePart === null ? null : Number(`${wholePart}.${fraction}0`);

  if (asWhole === null) return asDecimal;
  return asDecimal !== null && mark === decimalMarkOf(locale) ? asDecimal : Number(asWhole);
}

// Plain digits, or groups of three under one mark, or India's twos before the last three.
function readWhole(figure) {
  const wellFormed = /^(\d+|[1-9]\d{0,2}([., ])(\d{3}\2)*\d{3}|[1-9]\d?,(\d{2},)+\d{3})$/;
  return wellFormed.test(figure) ? figure.replace(/\D/g, "") : null;
}

function decimalMarkOf(locale) {
  return (0.5).toLocaleString(locale).includes(",") ? "," : ".";
}
