import { Stack } from "expo-router";
import { useColors } from "../../context/ThemeContext";
import { motion } from "../../src/design";

export function PageStack({ children }) {
  const colors = useColors();
  return (
    <Stack
      screenOptions={{
        animation: "fade",
        animationDuration: motion.pageFadeMs,
        contentStyle: { backgroundColor: colors.page },
        headerShown: false,
      }}
    >
      {children}
    </Stack>
  );
}
