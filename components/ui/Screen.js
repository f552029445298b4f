import { LinearGradient } from "expo-linear-gradient";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors, useStyles } from "../../context/ThemeContext";
import { column, space } from "../../src/design";
import { KeyboardScrollView } from "./KeyboardScrollView";

/**
 * A page. `top` and `footer` stay put while the children scroll, and the footer rides above the
 * keyboard. `tabbed` pages leave the bottom inset to the tab bar. A page that holds its own list
 * passes `scroll={false}`.
 */
export function Screen({ children, footer, scroll = true, scrollRef, tabbed, top }) {
  const colors = useColors();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingBottom: tabbed ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insets.top,
  };

  return (
    <View style={[styles.page, safeArea]}>
      <LinearGradient colors={[colors.glow, colors.page]} style={styles.glow} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {top ? <View style={styles.top}>{top}</View> : null}
        {scroll ? (
          <KeyboardScrollView
            contentContainerStyle={[styles.content, styles.scrolling]}
            ref={scrollRef}
            tabIndex={0}
          >
            {children}
          </KeyboardScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={[styles.footer, tabbed && styles.aboveTabs]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    aboveTabs: { paddingBottom: space.md },
    content: { ...column, gap: space.md, paddingTop: space.xl },
    fill: { flex: 1 },
    footer: { ...column, gap: space.sm, paddingBottom: space.base, paddingTop: space.sm },
    glow: { height: 380, left: 0, position: "absolute", right: 0, top: 0 },
    page: { backgroundColor: colors.page, flex: 1 },
    scrolling: { flexGrow: 1, paddingBottom: space.base },
    top: { ...column, paddingTop: space.xl },
  });
}
