import ClipboardList from "lucide-react-native/icons/clipboard-list";
import EyeOff from "lucide-react-native/icons/eye-off";
import Sparkles from "lucide-react-native/icons/sparkles";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Card, Icon, Text } from "../ui";

const FACTS = [
  { icon: Sparkles, name: "ai" },
  { icon: ClipboardList, name: "told" },
  { icon: EyeOff, name: "unwatched" },
];

export function CoachFacts() {
  return (
    <Card>
      {FACTS.map(({ icon, name }) => (
        <View key={name} style={styles.fact}>
          <Icon glyph={icon} tone="sage" />
          <View style={styles.words}>
            <Text variant="bodyStrong">{t(`coach.facts.${name}.title`)}</Text>
            <Text tone="faint" variant="label">
              {t(`coach.facts.${name}.body`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", gap: space.md },
  words: { flex: 1 },
});
