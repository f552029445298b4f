import { BREATHING_SECONDS, PHASE_SECONDS } from "@leeward/rules/breathing";
import { memo } from "react";
import { useDerivedValue } from "react-native-reanimated";
import { SwellDisc } from "./SwellDisc";
import { useFrameSeconds } from "./useFrameSeconds";

// Each disc's width, as a share of the outer ring's, with the lungs empty and full.
const DISCS = [
  { empty: 0.6, full: 1, opacity: 0.11 },
  { empty: 0.51, full: 0.81, opacity: 0.17 },
  { empty: 0.42, full: 0.62, opacity: 1 },
];

export const Swell = memo(function Swell({ startedAt }) {
  const { exhale, hold, inhale } = PHASE_SECONDS;
  const seconds = useFrameSeconds(startedAt, BREATHING_SECONDS);
  const fullness = useDerivedValue(() => {
    const length = inhale + hold + exhale;
    const second = seconds.get() % length;
    const level = Math.min(second / inhale, 1, (length - second) / exhale);
    return (1 - Math.cos(Math.PI * level)) / 2;
  });

  return DISCS.map((disc) => <SwellDisc fullness={fullness} key={disc.full} {...disc} />);
});
