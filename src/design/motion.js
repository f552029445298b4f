export const motion = { pageFadeMs: 150, pressScale: 0.98, ringSweepMs: 900 };
