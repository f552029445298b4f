import { findCrisisWording } from "@leeward/rules/crisisWording";
import { TEXT_LIMITS } from "@leeward/rules/limits";
import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { useState } from "react";
import { getPostPath, rulesAcceptedRecord, submitPost } from "../state/community";
import { saveLocal, useLocal } from "../state/local";
import { useSynced } from "../state/synced";
import { goBack } from "../utils/navigation";
import { getTextError } from "../utils/textError";
import { useAction } from "./useAction";
import { useCommunityInfo } from "./useCommunityInfo";
import { useCrisisWordingIndex } from "./useCrisisWordingIndex";
import { usePostDraft } from "./usePostDraft";
import { useServerResource } from "./useServerResource";

export function useComposer() {
  useCrisisWordingIndex();
  const { parentId } = useLocalSearchParams();
  const navigation = useNavigation();
  const isReply = Boolean(parentId);
  const { draft, saveError, updateDraft } = usePostDraft(parentId);
  const [textError, setTextError] = useState(null);
  const [crisisKind, setCrisisKind] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function closeComposer() {
    if (isReply) goBack();
    else router.dismissTo("/community?tab=mine");
  }

  const submit = useAction(async () => {
    const detectedKind = findCrisisWording(draft.text);
    const validationError = getTextError(draft.text, TEXT_LIMITS.post);
    setCrisisKind(detectedKind);
    setTextError(validationError);
    if (validationError) return;

    await submitPost(draft, parentId);
    setIsSubmitted(true);
    // The helpline card stays open, and a slow response must not close a screen opened since.
    if (!detectedKind && navigation.isFocused()) closeComposer();
  });

  function changeDraft(changes) {
    setTextError(null);
    updateDraft(changes);
  }

  return {
    ...useCommunityInfo(),
    acceptRules: useAction(() => saveLocal(rulesAcceptedRecord, true)),
    closeComposer,
    crisisKind,
    form: {
      disabled: submit.busy,
      displayName: useSynced("profile").displayName,
      draft,
      error: textError ?? saveError,
      isReply,
      onChange: changeDraft,
      parent: useServerResource(getPostPath(parentId), { enabled: isReply }).data,
    },
    hasAcceptedRules: useLocal(rulesAcceptedRecord),
    isSubmitted,
    submit,
  };
}
