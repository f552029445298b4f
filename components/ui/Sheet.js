import X from "lucide-react-native/icons/x";
import { use } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CoveredContext } from "../../context/CoveredContext";
import { ObscuredContext } from "../../context/ObscuredContext";
import { useStyles } from "../../context/ThemeContext";
import { t } from "../../locales";
import { column, radius, space } from "../../src/design";
import { IconButton } from "./IconButton";
import { KeyboardScrollView } from "./KeyboardScrollView";
import { Text } from "./Text";

// By default an iPhone rotates to portrait to present a Modal.
const ORIENTATIONS = ["landscape", "portrait", "portrait-upside-down"];

/**
 * A dialog at the foot of the screen, open for as long as it is rendered. iOS presents one modal
 * at a time, so a flow of several steps keeps one Sheet and changes what is in it.
 */
export function Sheet({ children, onClose, title }) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const covered = use(CoveredContext);
  const obscured = use(ObscuredContext);
  return (
    <Modal
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={() => onClose()}
      statusBarTranslucent
      supportedOrientations={ORIENTATIONS}
      transparent
      visible={!covered}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <View
          onResponderRelease={() => onClose()}
          onStartShouldSetResponder={() => true}
          style={styles.outside}
        />
        <View style={[styles.sheet, obscured && styles.obscured, { paddingBottom: insets.bottom }]}>
          <KeyboardScrollView contentContainerStyle={styles.content}>
            <View style={styles.heading}>
              <Text heading={2} style={styles.title} variant="figure">
                {title}
              </Text>
              <IconButton icon={X} label={t("common.close")} onPress={onClose} />
            </View>
            {children}
          </KeyboardScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    content: { gap: space.md, padding: space.lg },
    heading: { alignItems: "center", flexDirection: "row", gap: space.md },
    obscured: { opacity: 0 },
    outside: { flexGrow: 1, minHeight: space.xl },
    scrim: { backgroundColor: colors.scrim, flex: 1 },
    sheet: {
      ...column,
      backgroundColor: colors.page,
      borderColor: colors.hairline,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      borderTopWidth: 1,
      flexShrink: 1,
      paddingHorizontal: 0,
    },
    title: { flex: 1 },
  });
}
