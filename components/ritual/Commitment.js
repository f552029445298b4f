import Sunrise from "lucide-react-native/icons/sunrise";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { ActionButton, Card, IconCard } from "../ui";
import { DoneMark } from "./DoneMark";

export function Commitment({ made, pledge, quitDayAhead }) {
  return (
    <Card style={styles.card}>
      <IconCard
        detail={t(made ? "ritual.commitment.done" : "ritual.commitment.open")}
        icon={Sunrise}
        title={t(quitDayAhead ? "ritual.commitment.promiseAhead" : "ritual.commitment.promise")}
        trailing={made ? <DoneMark /> : null}
      />
      {made ? null : (
        <View style={styles.action}>
          <ActionButton
            action={pledge}
            label={t("ritual.commitment.action")}

            variant="soft"
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { gap: space.md, padding: space.base, paddingTop: 0 },
  card: { gap: 0, padding: 0 },
});
