import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { radius } from "../../src/design";
import { Row } from "./Row";

/** A Row that is one switch from edge to edge, so that it is a single large target. */
export function SwitchRow({ on, onChange, ...props }) {
  const styles = useStyles(buildStyles);
  return (
    <Row
      aria-checked={on}
      onPress={() => onChange(!on)}
      role="switch"
      trailing={
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={[styles.thumb, on && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    thumb: { backgroundColor: colors.outline, borderRadius: radius.pill, height: 22, width: 22 },
    thumbOn: { alignSelf: "flex-end", backgroundColor: colors.onAccent },
    track: {
      backgroundColor: colors.inset,
      borderColor: colors.outline,
      borderRadius: radius.pill,
      borderWidth: 1,
      padding: 3,
      width: 50,
    },
    trackOn: { backgroundColor: colors.sage, borderColor: colors.sage },
  });
}
