import { measureSavingsGoal } from "@leeward/rules/savingsGoal";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import { StyleSheet } from "react-native";
import { t } from "../../locales";
import { formatDate, formatMoney } from "../../utils/format";
import { Block, Button, Card, Icon, IconCard, Inline, Meter, Text } from "../ui";

export function SavingsGoal({ goal, profile: { costPerDay, currency, quitAt }, progress }) {
  if (!goal) {
    return (
      <Block title={t("progress.goal.title")}>
        <IconCard icon={PiggyBank} onPress={openEditor} {...t("progress.goal.empty")} />
      </Block>
    );
  }

  const status = measureSavingsGoal(
    goal.price,
    { costPerDay, quitAt: Date.parse(quitAt) },
    progress,
  );
  const isSlipLimitReached = progress.moneyShare === 0;
  return (
    <Block title={t("progress.goal.title")}>
      <Card onPress={openEditor}>
        <Inline>
          <Text style={styles.name} variant="cardTitle">
            {goal.name}
          </Text>
          <Icon glyph={ChevronRight} size={18} tone="faint" />
        </Inline>
        <Meter fill={status.fill} />
        <Text tone="faint" variant="label">
          {t("progress.goal.saved", {
            price: formatMoney(goal.price, currency),
            saved: formatMoney(Math.min(progress.money, goal.price), currency),
          })}
        </Text>
      </Card>
      <Text tone="secondary">
        {isSlipLimitReached ? t("home.sums.money.resting") : describeStatus(status)}
      </Text>
      {isSlipLimitReached ? (
        <Button
          label={t("home.sums.money.newDate")}
          onPress={() => router.navigate("/settings/quit-date")}
          variant="outline"
        />
      ) : null}
    </Block>
  );
}

function describeStatus({ estimatedAt, isReached }) {
  if (isReached) return t("progress.goal.reached");
  if (estimatedAt === null) return t("progress.goal.noEstimate");
  return t("progress.goal.estimate", { day: formatDate(estimatedAt, "date") });
}

function openEditor() {
  router.navigate("/plan/savings-goal");
}

const styles = StyleSheet.create({ name: { flex: 1 } });
