import { Tabs } from "expo-router/js-tabs";
import { TabBar } from "../../components/shell";
import { useTabPrefetch } from "../../hooks/useTabPrefetch";
import { useTimeZoneReload } from "../../hooks/useTimeZoneReload";

export default function TabsLayout() {
  useTabPrefetch();
  // Called here because the tabs hold no unsaved input, recording or crisis.
  useTimeZoneReload();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
