import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Button, ErrorText } from "../ui";

/** The head of a thread that goes further back. Scrolling here loads more, and so does a tap. */
export function OlderMessages({ paging }) {
  return (
    <View style={styles.older}>
      <Button
        busy={paging.busy}
        compact
        label={t("coach.earlier")}
        onPress={paging.run}
        variant="quiet"
      />
      <ErrorText>{paging.error}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({ older: { gap: space.xs } });
