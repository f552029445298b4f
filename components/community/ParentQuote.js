import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Text } from "../ui";

/** The parent post of a reply. */
export function ParentQuote({ numberOfLines, post }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.quote}>
      <Text tone="faint" variant="labelStrong">
        {t("community.replyTo", { author: post.author })}
      </Text>
      <Text numberOfLines={numberOfLines} tone="secondary" variant="label">
        {post.text}
      </Text>
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    quote: { borderLeftColor: colors.track, borderLeftWidth: 3, gap: 2, paddingLeft: space.md },
  });
}
