import Markdown, { MarkdownIt } from "react-native-markdown-display";
import { useStyles } from "../../context/ThemeContext";
import { fonts, radius, space, typography } from "../../src/design";

// Bundled texts must read the same offline, so nothing in them is fetched.
const parser = MarkdownIt({ typographer: true }).disable(["image"]);

// The sources are wrapped for reading, and those line ends are not breaks.
const RULES = { softbreak: () => " " };

/** Draws bundled Markdown. It is never given a user's text. */
export function Prose({ children }) {
  const styles = useStyles(buildStyles);
  return (
    <Markdown markdownit={parser} rules={RULES} style={styles}>
      {children}
    </Markdown>
  );
}

function buildStyles(colors) {
  const marker = { color: colors.sage, marginLeft: 0, marginRight: space.md };
  return {
    blockquote: {
      backgroundColor: colors.sageSoft,
      borderLeftWidth: 0,
      borderRadius: radius.card,
      marginLeft: 0,
      marginVertical: space.sm,
      paddingHorizontal: space.base,
      paddingVertical: space.xs,
    },
    body: { ...typography.lesson, color: colors.text },
    bullet_list_icon: marker,
    // No italic font file is bundled, so emphasis uses weight and colour.
    em: { color: colors.sage, fontFamily: fonts.medium, fontStyle: "normal" },
    heading2: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, marginTop: space.base },
    list_item: { marginVertical: space.xs },
    ordered_list_icon: marker,
    paragraph: { marginBottom: space.sm, marginTop: space.sm },
    strong: { fontFamily: fonts.bold, fontWeight: "normal" },
  };
}
