import { useQuery } from "@tanstack/react-query";
import { getResourceOptions, queryClient } from "../state/queries";
import { useQuerySubscription } from "./useQuerySubscription";

/** The query for `GET path`. `options` are passed to useQuery. */
export function useServerResource(path, options) {
  const subscribed = useQuerySubscription();
  return useQuery({ ...getResourceOptions(path), ...options, subscribed }, queryClient);
}
