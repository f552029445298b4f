import { useAction } from "./useAction";

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * A useAction for a tap that removes a list row. The next row moves into the same position, so
 * `busy` lasts at least DOUBLE_TAP_INTERVAL_MS and a double tap cannot act on that row too.
 */
export function useRowAction(action) {
  return useAction((...args) =>
    Promise.all([
      action(...args),
      new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS)),
    ]),
  );
}
