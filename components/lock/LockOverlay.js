import { StyleSheet, View } from "react-native";
import { CoveredContext } from "../../context/CoveredContext";
import { ObscuredContext } from "../../context/ObscuredContext";
import { useStyles } from "../../context/ThemeContext";
import { Mark } from "../ui";

/**
 * Renders `lockScreen`, or a blank privacy screen when `obscured`, above `children`. The children
 * stay mounted, so navigation state and typed text survive the lock.
 */
export function LockOverlay({ children, lockScreen, obscured }) {
  const styles = useStyles(buildStyles);
  const locked = Boolean(lockScreen);
  return (
    <View style={styles.fill}>
      <View aria-hidden={locked} collapsable={false} inert={locked} style={styles.fill}>
        <CoveredContext value={locked}>
          <ObscuredContext value={obscured}>{children}</ObscuredContext>
        </CoveredContext>
      </View>
      {locked ? <View style={StyleSheet.absoluteFill}>{lockScreen}</View> : null}
      {obscured && !locked ? (
        <View style={[StyleSheet.absoluteFill, styles.privacyScreen]} testID="privacy-screen">
          <Mark size={96} />
        </View>
      ) : null}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    fill: { flex: 1 },
    privacyScreen: { alignItems: "center", backgroundColor: colors.page, justifyContent: "center" },
  });
}
