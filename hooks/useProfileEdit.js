import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { commit } from "../state/outbox";
import { readSynced } from "../state/synced";
import { goBack } from "../utils/navigation";
import { useAction } from "./useAction";

/** The profile at mount, so that a sync never changes a field that is being edited. */
export function useInitialProfile() {
  return useState(() => readSynced("profile"))[0];
}

/**
 * Saves the `values` that differ from `profile` if `validate()` returns true, and asks for
 * confirmation before the screen closes with unsaved changes.
 */
export function useProfileEdit(profile, values, validate) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const saved = useRef(false);
  const changes = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(profile[field]),
  );

  usePreventRemove(changes.length > 0, ({ data }) =>
    saved.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  const save = useAction(async () => {
    if (saved.current || !validate()) return;
    if (changes.length > 0) await commit("saveProfile", Object.fromEntries(changes));
    saved.current = true;
    goBack();
  });

  const discard = useAction(() => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  });

  return {
    cancelDiscard: () => setBlockedAction(null),
    confirmingDiscard: blockedAction !== null,
    discard,
    save,
  };
}
