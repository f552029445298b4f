import { StyleSheet, View } from "react-native";
import { CoveredContext } from "../../context/CoveredContext";
import { useStyles } from "../../context/ThemeContext";
import { VeiledContext } from "../../context/VeiledContext";
import { Mark } from "../ui";

/** Lays `lockScreen`, or a plain veil, over the app, which stays mounted and so loses nothing. */
export function Cover({ children, lockScreen, veiled }) {
  const styles = useStyles(buildStyles);
  const covered = Boolean(lockScreen);
  return (
    <View style={styles.fill}>
      <View aria-hidden={covered} collapsable={false} inert={covered} style={styles.fill}>
        <CoveredContext value={covered}>
          <VeiledContext value={veiled}>{children}</VeiledContext>
        </CoveredContext>
      </View>
      {covered ? <View style={StyleSheet.absoluteFill}>{lockScreen}</View> : null}
      {veiled && !covered ? (
        <View style={[StyleSheet.absoluteFill, styles.veil]} testID="veil">
          <Mark size={96} />
        </View>
      ) : null}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    fill: { flex: 1 },
    veil: { alignItems: "center", backgroundColor: colors.page, justifyContent: "center" },
  });
}
