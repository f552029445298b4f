import { useRef, useState } from "react";
import { describeFault } from "../utils/faults";

/**
 * Wraps something a tap starts. A second tap while it runs is ignored, and a fault becomes a
 * sentence in `error`, `retryable` if the server was away. `run` resolves to whether it succeeded.
 */
export function useAction(action) {
  const [busy, setBusy] = useState(false);
  const [fault, setFault] = useState(null);
  const running = useRef(false);

  async function run(...args) {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setFault(null);
    try {
      await action(...args);
      return true;
    } catch (thrown) {
      setFault(thrown);
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {
    busy,
    clearError: () => setFault(null),
    error: fault && describeFault(fault),
    retryable: ["offline", "unavailable"].includes(fault?.code),
    run,
  };
}
