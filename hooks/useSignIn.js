import { parseEmail, parseSignInCode } from "@leeward/rules/signIn";
import { useState } from "react";
import { useServices } from "../context/ServicesContext";
import { t } from "../locales";
import { useLocal } from "../state/local";
import { requestCode, signInWithCode, signInWithPasskey } from "../state/signIn";
import { useStage } from "../state/stage";
import { useSynced } from "../state/synced";
import { testDraft } from "../state/test";
import { ExplainedError } from "../utils/faults";
import { useAction } from "./useAction";
import { useBackButton } from "./useBackButton";

export function useSignIn() {
  const { passkeys } = useServices();
  const stage = useStage();
  const { chart } = useLocal(testDraft);
  const [purpose] = useState(stage === "expired" ? "expired" : chart ? "new" : "returning");
  const [email, setEmail] = useState(useSynced("account")?.email ?? "");
  const [code, setCode] = useState("");
  const [sent, setSent] = useState(null);

  const verify = useAction(async (typed = code) => {
    const digits = parseSignInCode(typed);
    if (!digits) throw new ExplainedError(t("signIn.codeInvalid"));
    await signInWithCode(sent.to, digits);
  });

  const send = useAction(async () => {
    const address = parseEmail(email);
    if (!address) throw new ExplainedError(t("signIn.emailInvalid"));
    await requestCode(address);
    setCode("");
    verify.clearError();
    setSent({ again: sent !== null, to: address });
  });

  const passkey = useAction(() => signInWithPasskey(passkeys));

  function changeAddress() {
    send.clearError();
    setSent(null);
  }
  useBackButton(changeAddress, sent !== null);

  return {
    addressStep: {
      email,
      onEmailChange: setEmail,
      passkey: purpose !== "new" && passkeys?.isSupported() ? passkey : null,
      purpose,
      send,
    },
    codeStep: sent && {
      code,
      onBack: changeAddress,
      onCodeChange(text) {
        setCode(text);
        if (parseSignInCode(text)) verify.run(text);
      },
      resend: send,
      sent,
      verify,
    },
  };
}
