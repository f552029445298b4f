import { useEffect, useState } from "react";

import { useServices } from "../context/ServicesContext";
import { currentAccountId } from "../state/accountStore";

/** A message or take with its `fileUri`: undefined while it is looked for, null if it is gone. */
export function usePlayable(message) {
  const { recordings } = useServices();
  const [uris, setUris] = useState({});
  const fileName = message?.fileName;

  useEffect(() => {
    if (!fileName) return;
    recordings
      .locate(currentAccountId(), fileName)
      .catch(() => null)
      .then((uri) =>
        setUris((known) => ({ ...known, [fileName]: uri && (known[fileName] ?? uri) })),
      );
  }, [fileName, recordings]);

  return message ? { ...message, fileUri: uris[fileName] } : null;
}
