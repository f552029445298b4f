export const CHECK_IN_SCORES = [1, 2, 3, 4, 5];

/** A check-in after which help is offered: the lowest mood, or cravings near their strongest. */
export function isHardDay({ craving, mood }) {
  return mood === 1 || craving >= 4;
}
