import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes over Android's back button while this screen is in front. */
export function useBackButton(onBack, enabled = true) {
  const active = useIsFocused() && enabled && Platform.OS === "android";
  const onPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!active) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", onPress);
    return () => subscription.remove();
  }, [active]);
}
