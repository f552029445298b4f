import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { goBack } from "../../utils/navigation";
import { HelplineButton } from "../helplines";
import { IconButton, Text } from "../ui";

// The header never scrolls, so on a short screen or with large text its second line gives way.
const ROOM_FOR_SUBTITLE = 600;

export function ChatHeader({ inCrisis, onMenu }) {
  const { fontScale, height } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {inCrisis ? (
        <IconButton icon={ChevronLeft} label={t("coach.backToCrisis")} onPress={goBack} />
      ) : null}
      <View style={styles.words}>
        <Text
          adjustsFontSizeToFit
          heading={1}
          numberOfLines={1}
          variant={inCrisis ? "figure" : "title"}
        >
          {t("coach.title")}
        </Text>
        {height / fontScale >= ROOM_FOR_SUBTITLE ? (
          <Text tone="faint" variant="label">
            {t(inCrisis ? "coach.shortSubtitle" : "coach.subtitle")}
          </Text>
        ) : null}
      </View>
      <HelplineButton />
      <IconButton icon={Ellipsis} label={t("coach.menu.open")} onPress={onMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", gap: space.sm },
  words: { flex: 1 },
});
