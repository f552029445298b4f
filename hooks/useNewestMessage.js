import { useMessages } from "../state/messages";
import { usePlayable } from "./usePlayable";

/** The message to play in a crisis, or null when there is none or its file is gone. */
export function useNewestMessage() {
  const newest = usePlayable(useMessages()[0]);
  return newest?.fileUri === null ? null : newest;
}
