import { useServerResource } from "./useServerResource";

/** `{barred, contactEmail}`. Both are undefined until the server responds. */
export function useCommunityInfo() {
  return useServerResource("/community").data ?? {};
}
