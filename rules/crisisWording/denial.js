import { PAUSE } from "./wordIndex.js";

const REACH = 6;

/** "No chest pain", "I would never want to hurt myself". */
export function isDenied(find, start) {
  if (find("@negation").has(start)) return false;
  const carriers = find("@filler|@carrier");
  const denials = find("@denial");
  let edge = start;
  while (edge > start - REACH && carriers.has(edge - 1)) edge -= 1;
  for (let at = edge - REACH; at < start; at += 1) {
    if (denials.get(at)?.some((end) => end >= edge && end <= start)) return true;
  }
  return false;
}

/** "The chest pain has gone", "göğüs ağrım yok". */
export function isDeniedAfter(find, end) {
  return find("@denialAfter, @filler @denialAfter").has(end) && !find(PAUSE).has(end - 1);
}
