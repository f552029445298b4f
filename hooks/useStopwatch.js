import { SECOND_MS } from "@leeward/rules/time";
import { useEffect, useState } from "react";
import { useForeground } from "./useForeground";

/**
 * Whole seconds since it was mounted, read from the clock so that time away counts. Unlike the
 * shared clock it ticks on its own second, which keeps words and haptics in step with a drawing.
 */
export function useStopwatch() {
  const [startedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);

  useEffect(() => {
    let timer;
    function awaitNextSecond() {
      timer = setTimeout(tick, SECOND_MS - ((Date.now() - startedAt) % SECOND_MS));
    }
    function tick() {
      setNow(Date.now());
      awaitNextSecond();
    }
    awaitNextSecond();
    return () => clearTimeout(timer);
  }, [startedAt]);
  useForeground(() => setNow(Date.now()));

  return { seconds: Math.max(0, Math.floor((now - startedAt) / SECOND_MS)), startedAt };
}
