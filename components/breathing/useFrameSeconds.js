import { useFrameCallback, useSharedValue } from "react-native-reanimated";

/** A shared value of the seconds since `startedAt`, up to `length`, read anew for each frame. */
export function useFrameSeconds(startedAt, length) {
  const seconds = useSharedValue(0);
  useFrameCallback(() => {
    seconds.set(Math.min(length, Math.max(0, (Date.now() - startedAt) / 1000)));
  });
  return seconds;
}
