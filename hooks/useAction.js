import { useRef, useState } from "react";
import { describeFault } from "../utils/faults";

/**
 * Wraps an async `action`. `run` is ignored while `busy`, and resolves to whether `action` succeeded.
 * `error` is the message for the user, and `retryable` is true if the server was unreachable.
 */
export function useAction(action) {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);
  const running = useRef(false);

  async function run(...args) {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await action(...args);
      return true;
    } catch (actionError) {
      setError(actionError);
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {
    busy,
    clearError: () => setError(null),
    error: error && describeFault(error),
    errorCode: error?.code,
    retryable: ["offline", "unavailable"].includes(error?.code),
    run,
  };
}
