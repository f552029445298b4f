import { useQuery } from "@tanstack/react-query";
import { getResourceOptions, queryClient } from "../state/queries";
import { useQuerySubscription } from "./useQuerySubscription";

/** The query for `GET path`. */
export function useServerResource(path, { enabled = true } = {}) {
  const subscribed = useQuerySubscription();
  return useQuery({ ...getResourceOptions(path), enabled, subscribed }, queryClient);
}
