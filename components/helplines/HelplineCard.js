import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { helplinesFor } from "../../content/helplines";
import { t } from "../../locales";
import { space } from "../../src/design";
import { ErrorText, Row, RowGroup } from "../ui";
import { CountrySheet } from "./CountrySheet";
import { HelplineGroup } from "./HelplineGroup";

/** `need` is "quit", or a result of findCrisisWording, and decides which lines come first. */
export function HelplineCard({ country, error, need, onCountryChange, onOpen }) {
  const [choosing, setChoosing] = useState(false);
  return (
    <View aria-label={t("helplines.title")} role="group" style={styles.card}>
      <ErrorText>{error}</ErrorText>
      <RowGroup>
        {helplinesFor(country, need).map((group) => (
          <HelplineGroup country={country} key={group.kind} onOpen={onOpen} {...group} />
        ))}
        <Row
          label={t("helplines.country")}
          onPress={() => setChoosing(true)}
          value={t(`helplines.countries.${country}`)}
        />
      </RowGroup>
      {choosing ? (
        <CountrySheet
          country={country}
          onChoose={onCountryChange}
          onClose={() => setChoosing(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
