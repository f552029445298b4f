import KeyRound from "lucide-react-native/icons/key-round";
import { t } from "../../locales";
import { NotAdviceLine } from "../onboarding";
import { Button, ErrorText, Field, PageHeader, Screen } from "../ui";

export function AddressStep({ email, onEmailChange, passkey, purpose, send }) {
  return (
    <Screen
      footer={
        <Button
          busy={send.busy}
          label={t(send.retryable ? "common.retry" : "signIn.sendCode")}
          onPress={send.run}
        />
      }
    >
      <PageHeader back={purpose !== "expired"} {...t(`signIn.headings.${purpose}`)} />
      <Field
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        error={send.error}
        hint={t("signIn.emailHint")}
        inputMode="email"
        label={t("signIn.email")}
        onChangeText={onEmailChange}
        onSubmitEditing={() => send.run()}
        value={email}
      />
      {passkey ? (
        <>
          <Button
            busy={passkey.busy}
            icon={KeyRound}
            label={t("signIn.usePasskey")}
            onPress={passkey.run}
            variant="outline"
          />
          <ErrorText>{passkey.error}</ErrorText>
        </>
      ) : null}
      <NotAdviceLine />
    </Screen>
  );
}
