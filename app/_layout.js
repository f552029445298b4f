import { Breathing } from "../components/breathing";
import { LockOverlay, LockScreen } from "../components/lock";
import { Breakdown, GuardedStack, Safeguard, ThemedStatusBar } from "../components/shell";
import { Theme } from "../context/ThemeContext";
import { useAppLaunch } from "../hooks/useAppLaunch";
import { useAppLock } from "../hooks/useAppLock";
import { useBreathing } from "../hooks/useBreathing";
import { useDeletionSync } from "../hooks/useDeletionSync";
import { useHelplines } from "../hooks/useHelplines";
import { useLockScreen } from "../hooks/useLockScreen";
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
  useDeletionSync();
  const routes = useOpenRoutes();
  const { locked, obscured, unlock } = useAppLock();
  return (
    <LockOverlay lockScreen={locked ? <LockedApp unlock={unlock} /> : null} obscured={obscured}>
      <GuardedStack routes={routes} />
    </LockOverlay>
  );
}

function LockedApp({ unlock }) {
  return <LockScreen Breathing={LockedBreathing} {...useLockScreen(unlock)} />;
}

function LockedBreathing({ onDone }) {
  return <Breathing {...useBreathing({ onDone })} />;
}
