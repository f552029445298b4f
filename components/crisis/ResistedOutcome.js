import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Mic from "lucide-react-native/icons/mic";
import { View } from "react-native";
import { t } from "../../locales";
import { formatLongDuration, formatNumber } from "../../utils/format";
import { goBack } from "../../utils/navigation";
import { Button, Divider, Screen, Text } from "../ui";
import { CenteredContent } from "./CenteredContent";
import { IconRing } from "./IconRing";

export function ResistedOutcome({ summary: { freeMinutes, hasMessage, resistedCount } }) {
  return (
    <Screen footer={<Button label={t("common.done")} onPress={goBack} />}>
      <CenteredContent>
        <IconRing icon={Check} />
        <Text centered heading={1} variant="title">
          {t("crisis.resisted.title")}
        </Text>
        <Text centered tone="secondary">
          {t("crisis.resisted.body")}
        </Text>
        <Divider />
        <View accessible>
          <Text centered variant="hero">
            {formatNumber(resistedCount)}
          </Text>
          <Text centered variant="bodyStrong">
            {t("crisis.resisted.countLabel", { count: resistedCount })}
          </Text>
        </View>
        <Divider />
        {freeMinutes > 0 ? (
          <Text centered tone="secondary">
            {t("crisis.resisted.freeTime", { time: formatLongDuration(freeMinutes) })}
          </Text>
        ) : null}
        {hasMessage ? null : (
          <Button
            icon={Mic}
            label={t("crisis.resisted.recordMessage")}
            onPress={() => router.replace("/messages")}
            variant="soft"
          />
        )}
      </CenteredContent>
    </Screen>
  );
}
