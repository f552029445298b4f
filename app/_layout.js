import { Breakdown, GuardedStack, Safeguard, ThemedStatusBar } from "../components/shell";
import { Theme } from "../context/ThemeContext";
import { useAppLaunch } from "../hooks/useAppLaunch";
import { useHelplines } from "../hooks/useHelplines";
import { useNotificationSync } from "../hooks/useNotificationSync";
import { useOpenRoutes } from "../hooks/useOpenRoutes";
import { useUpkeep } from "../hooks/useUpkeep";

export default function RootLayout() {
  const { appearance, retry, status } = useAppLaunch();
  const helplines = useHelplines();
  return (
    <Safeguard helplines={helplines}>
      <Theme appearance={appearance}>
        <ThemedStatusBar />
        <Safeguard helplines={helplines}>
          {status === "open" ? <OpenApp /> : null}
          {status === "unreadable" ? (
            <Breakdown helplines={helplines} onRetry={retry} unreadable />
          ) : null}
        </Safeguard>
      </Theme>
    </Safeguard>
  );
}

function OpenApp() {
  useUpkeep();
  useNotificationSync();
  return <GuardedStack routes={useOpenRoutes()} />;
}
