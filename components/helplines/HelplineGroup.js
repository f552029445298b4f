import Globe from "lucide-react-native/icons/globe";
import Phone from "lucide-react-native/icons/phone";
import { StyleSheet, View } from "react-native";
import { DIRECTORY } from "../../content/helplines";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Text } from "../ui";
import { Helpline } from "./Helpline";

export function HelplineGroup({ country, kind, lines, onOpen }) {
  const unlisted = lines.length === 0;
  const advice = t(
    unlisted ? `helplines.unlisted.${kind}` : `helplines.footnotes.${country}.${kind}`,
    {
      defaultValue: "",
    },
  );
  return (
    <View style={styles.group}>
      <Text heading={2} tone="sage" variant="eyebrow">
        {t(`helplines.kinds.${kind}`)}
      </Text>
      {lines.map(({ dial, display, name, note }) => (
        <Helpline
          aria-label={t("helplines.callLine", { name, number: display })}
          display={display}
          icon={Phone}
          key={dial}
          label={t("helplines.call")}
          name={name}
          note={note}
          onPress={() => onOpen(`tel:${dial}`)}
        />
      ))}
      {unlisted && kind === "crisis" ? (
        <Helpline
          aria-label={t("helplines.openDirectory")}
          display={DIRECTORY.display}
          icon={Globe}
          label={t("helplines.open")}
          name={t("helplines.directory")}
          note={t("helplines.directoryNote")}
          onPress={() => onOpen(DIRECTORY.url)}
        />
      ) : null}
      {advice ? <Text tone="secondary">{advice}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.base },
});
