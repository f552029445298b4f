import { TEXT_LIMITS } from "@leeward/rules/limits";
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { t } from "../../locales";
import { Field, RowGroup, SwitchRow, TextLink } from "../ui";
import { ParentQuote } from "./ParentQuote";

export function PostForm({ disabled, displayName, draft, error, isReply, onChange, parent }) {
  const strings = t("community.composer");
  const authorName = draft.anonymous ? strings.anonymousName : (displayName ?? strings.defaultName);
  return (
    <>
      {parent ? <ParentQuote numberOfLines={3} post={parent} /> : null}
      <Field
        error={error}
        label={strings.label}
        limit={TEXT_LIMITS.post}
        multiline
        onChangeText={(text) => onChange({ text })}
        placeholder={isReply ? strings.replyPlaceholder : strings.postPlaceholder}
        readOnly={disabled}
        style={styles.input}
        value={draft.text}
      />
      <RowGroup note={strings.reviewNote}>
        <SwitchRow
          detail={t("community.composer.authorPreview", { name: authorName })}
          disabled={disabled}
          label={strings.anonymous}
          on={draft.anonymous}
          onChange={(anonymous) => onChange({ anonymous })}
        />
      </RowGroup>
      <TextLink
        label={t("community.rules.title")}
        onPress={() => router.navigate("/community-rules")}
      />
    </>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 220, minHeight: 160 } });
