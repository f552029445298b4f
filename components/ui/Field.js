import { countCharacters } from "@leeward/rules/text";
import { StyleSheet, TextInput, View } from "react-native";
import { useColors, useScheme, useStyles } from "../../context/ThemeContext";
import { t } from "../../locales";
import { fonts, radius, space } from "../../src/design";
import { ErrorText } from "./ErrorText";
import { Text } from "./Text";

/** A labelled input with its hint or error beneath. `limit` adds a count, but never cuts text. */
export function Field({ error, hideLabel, hint, label, limit, style, ...props }) {
  const colors = useColors();
  const scheme = useScheme();
  const styles = useStyles(buildStyles);
  const count = limit ? countCharacters(props.value) : 0;
  return (
    <View style={styles.field}>
      {hideLabel ? null : (
        <Text aria-hidden tone="secondary" variant="labelStrong">
          {label}
        </Text>
      )}
      <TextInput
        aria-invalid={Boolean(error)}
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.faint}
        selectionColor={colors.sage}
        style={[styles.input, props.multiline && styles.multiline, error && styles.invalid, style]}
        {...props}
      />
      {limit ? (
        <Text style={styles.count} tone={count > limit ? "danger" : "faint"} variant="label">
          {t("common.field.count", { count, limit })}
        </Text>
      ) : null}
      <ErrorText>{error}</ErrorText>
      {hint && !error ? (
        <Text tone="faint" variant="label">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    count: { alignSelf: "flex-end" },
    field: { gap: 6 },
    input: {
      backgroundColor: colors.card,
      borderColor: colors.outline,
      borderRadius: radius.card,
      borderWidth: 1,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: 16,
      minHeight: 52,
      outlineColor: colors.sage,
      paddingHorizontal: space.base,
      paddingVertical: space.md,
    },
    invalid: { borderColor: colors.danger },
    multiline: { minHeight: 104, textAlignVertical: "top" },
  });
}
