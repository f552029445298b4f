import { useEffect, useState } from "react";
import { signOut } from "../state/session";
import { sync } from "../state/sync";
import { useAction } from "./useAction";

export function useFirstSync() {
  const [fault, setFault] = useState(null);

  useEffect(() => {
    if (!fault) sync().then(setFault);
  }, [fault]);

  return { fault, leave: useAction(signOut), retry: () => setFault(null) };
}
