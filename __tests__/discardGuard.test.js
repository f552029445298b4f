import { act, renderHook } from "@testing-library/react-native";
import { useDiscardGuard } from "../hooks/useDiscardGuard";
import { accountStore } from "../state/accountStore";
import { DEVICE, deviceStore } from "../state/deviceStore";
import { useStage } from "../state/stage";

jest.mock("../hooks/useLeaveGuard", () => ({ useLeaveGuard: jest.fn() }));

const ACCOUNT_ID = "account-1";

function useGuardedStage({ isDirty }) {
  useDiscardGuard(isDirty);
  return useStage();
}

async function renderDirtyForm(entitlementStatus) {
  await deviceStore.open(DEVICE);
  await deviceStore.save(() => ({ session: { accountId: ACCOUNT_ID } }));
  await accountStore.open(ACCOUNT_ID);
  await accountStore.save(() => ({
    entitlement: { expiresAt: "2199-01-01T00:00:00Z", plan: "annual", status: entitlementStatus },
    profile: { quitAt: "2026-01-01T00:00:00Z" },
  }));
  return renderHook(useGuardedStage, { initialProps: { isDirty: true } });
}

function expireSession() {
  return act(() => deviceStore.save(() => ({ session: { accountId: ACCOUNT_ID, expired: true } })));
}

test("an expired session does not close a member's form with unsaved input", async () => {
  const { result } = await renderDirtyForm("active");
  await expireSession();
  expect(result.current).toBe("member");
});

test("an expired session takes effect once the form has no unsaved input", async () => {
  const { rerender, result } = await renderDirtyForm("active");
  await expireSession();
  rerender({ isDirty: false });
  expect(result.current).toBe("expired");
});

test("unsaved input does not open the member routes to an unpaid user", async () => {
  const { result } = await renderDirtyForm("expired");
  expect(result.current).toBe("unpaid");
});
