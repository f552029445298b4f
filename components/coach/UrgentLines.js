import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { helplinesFor } from "../../content/helplines";
import { t } from "../../locales";
import { space } from "../../src/design";
import { HelplineGroup } from "../helplines/HelplineGroup";
import { ErrorText, Row, RowGroup, Text } from "../ui";

const KINDS_SHOWN = { medical: 1, self_harm: 2 };

/** The helpline card cut to the lines that fit the need, so that they are on screen in a thread. */
export function UrgentLines({ country, error, need, onOpen, unanswered }) {
  return (
    <View aria-label={t("helplines.title")} role="group" style={styles.card}>
      {unanswered ? <Text variant="bodyStrong">{t(`coach.urgent.${need}`)}</Text> : null}
      <RowGroup>
        {helplinesFor(country, need)
          .slice(0, KINDS_SHOWN[need])
          .map((group) => (
            <HelplineGroup country={country} key={group.kind} onOpen={onOpen} {...group} />
          ))}
        <Row
          label={t("coach.urgent.more")}
          onPress={() => router.navigate({ params: { need }, pathname: "/helplines" })}
          value={t(`helplines.countries.${country}`)}
        />
      </RowGroup>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
