import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { t } from "../../locales";
import { radius, space } from "../../src/design";
import { Icon, Inline, Text, Touchable } from "../ui";

/** `itemCount` round checkboxes, one for each item that the instruction asks the user to find. */
export function ItemCheckboxes({ itemCount }) {
  const styles = useStyles(buildStyles);
  const [values, setValues] = useState(() => Array(itemCount).fill(false));
  return (
    <>
      <Inline centered>
        {values.map((isChecked, index) => (
          <Touchable
            aria-checked={isChecked}
            aria-label={t("crisis.exercise.found", { number: index + 1, total: itemCount })}
            key={index}
            onPress={() =>
              setValues(values.map((value, valueIndex) => (valueIndex === index ? !value : value)))
            }
            role="checkbox"
            style={[styles.circle, isChecked && styles.checked]}
          >
            {isChecked ? <Icon glyph={Check} tone="onAccent" /> : null}
          </Touchable>
        ))}
      </Inline>
      <Text centered tone="faint" variant="label">
        {t("crisis.exercise.tapEach")}
      </Text>
    </>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    circle: {
      alignItems: "center",
      borderColor: colors.outline,
      borderRadius: radius.pill,
      borderWidth: 1,
      height: space.vast,
      justifyContent: "center",
      width: space.vast,
    },
    checked: { backgroundColor: colors.sage, borderColor: colors.sage },
  });
}
