import { useState } from "react";
import { commitAll } from "../state/outbox";
import { readSynced } from "../state/synced";
import { useAction } from "./useAction";
import { useDiscardGuard } from "./useDiscardGuard";

/** The profile at mount, so that a sync never changes a field that is being edited. */
export function useInitialProfile() {
  return useState(() => readSynced("profile"))[0];
}

/**
 * Saves the `values` that differ from `profile` if `validate()` returns true, and asks for
 * confirmation before the screen closes with unsaved changes. `additionalWrites` are outbox
 * `[kind, payload]` pairs that are committed atomically with the profile.
 */
export function useProfileEditor(profile, values, validate, additionalWrites = []) {
  const changes = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(profile[field]),
  );
  const { discardDialog, leaveScreen } = useDiscardGuard(changes.length > 0);

  const saveAction = useAction(async () => {
    if (!validate()) return;
    if (changes.length > 0) {
      await commitAll([["saveProfile", Object.fromEntries(changes)], ...additionalWrites]);
    }
    leaveScreen();
  });

  return { discardDialog, saveAction };
}
