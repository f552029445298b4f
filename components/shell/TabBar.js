import House from "lucide-react-native/icons/house";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Route from "lucide-react-native/icons/route";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { t } from "../../locales";
import { column, fonts, radius, space } from "../../src/design";
import { Icon, Text, Touchable } from "../ui";

const TABS = [
  { icon: House, name: "index" },
  { icon: Route, name: "journey" },
  { icon: MessageCircle, name: "coach" },
  { icon: Users, name: "community" },
  { icon: Settings, name: "settings" },
];

export function TabBar({ insets, navigation, state }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ icon, name }) => {
          const selected = state.routes[state.index].name === name;
          const tone = selected ? "text" : "faint";
          return (
            <Touchable
              accessibilityLargeContentTitle={t(`common.tabs.${name}`)}
              accessibilityShowsLargeContentViewer
              aria-selected={selected}
              key={name}
              onPress={() => navigation.navigate(name, undefined, { merge: true })}
              role="tab"
              style={styles.tab}
            >
              <View style={[styles.dash, selected && styles.dashShown]} />
              <Icon glyph={icon} size={23} strokeWidth={1.8} tone={tone} />
              <Text
                adjustsFontSizeToFit
                numberOfLines={1}
                style={selected && styles.selected}
                tone={tone}
                variant="tab"
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    bar: { backgroundColor: colors.page, borderTopColor: colors.hairline, borderTopWidth: 1 },
    dash: { borderRadius: radius.pill, height: 2, marginBottom: 3, width: 18 },
    dashShown: { backgroundColor: colors.text },
    selected: { fontFamily: fonts.bold },
    tab: { alignItems: "center", flex: 1, gap: 3, paddingBottom: 10, paddingTop: 6 },
    tabs: { ...column, flexDirection: "row", paddingHorizontal: space.xs },
  });
}
