import { CommunityRules, PostForm } from "../../components/community";
import { CrisisWordingHelplines } from "../../components/helplines";
import { ActionButton, Button, ErrorText, Notice, PageHeader, Screen } from "../../components/ui";
import { useComposer } from "../../hooks/useComposer";
import { useHelplines } from "../../hooks/useHelplines";
import { t } from "../../locales";

export default function ComposeScreen() {
  const {
    acceptRules,
    barred,
    closeComposer,
    contactEmail,
    crisisKind,
    form,
    hasAcceptedRules,
    isSubmitted,
    submit,
  } = useComposer();
  const helplines = useHelplines();
  const strings = t("community.composer");

  if (!hasAcceptedRules) {
    return (
      <Screen footer={<ActionButton action={acceptRules} label={t("community.rules.accept")} />}>
        <CommunityRules contactEmail={contactEmail} />
      </Screen>
    );
  }

  const formTitle = form.isReply ? strings.replyTitle : strings.postTitle;
  const footer = isSubmitted ? (
    <Button label={t("common.done")} onPress={closeComposer} />
  ) : (
    <>
      <ErrorText>{submit.errorCode === "offline" ? strings.offline : submit.error}</ErrorText>
      <Button
        busy={submit.busy}
        label={submit.retryable ? t("common.retry") : strings.submit}
        onPress={submit.run}
      />
    </>
  );

  return (
    // A new `key` resets the scroll offset and closes the keyboard, so the helplines are visible.
    <Screen footer={footer} key={`${crisisKind}:${isSubmitted}`}>
      <PageHeader back title={isSubmitted ? strings.submittedTitle : formTitle} />
      {barred ? (
        <Notice
          body={t("community.rules.contact", { email: contactEmail })}
          title={t("common.faults.barred")}
          tone="warning"
        />
      ) : null}
      {crisisKind ? (
        <CrisisWordingHelplines
          body={strings.crisisBody}
          need={crisisKind}
          title={strings.crisisTitle}
          {...helplines}
        />
      ) : null}
      {isSubmitted ? null : <PostForm {...form} />}
    </Screen>
  );
}
