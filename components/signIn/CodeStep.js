import { StyleSheet } from "react-native";
import { t } from "../../locales";
import { fonts } from "../../src/design";
import { Button, ErrorText, Field, PageHeader, Screen } from "../ui";

export function CodeStep({ code, onBack, onCodeChange, resend, sent, verify }) {
  return (
    <Screen
      footer={
        <Button
          busy={verify.busy}
          label={t(verify.retryable ? "common.retry" : "signIn.verify")}
          onPress={verify.run}
        />
      }
    >
      <PageHeader
        back
        onBack={onBack}
        subtitle={t("signIn.codeSentTo", { email: sent.to })}
        title={t("signIn.codeTitle")}
      />
      <Field
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="done"
        error={verify.error}
        hint={sent.again ? t("signIn.resent") : null}
        inputMode="numeric"
        label={t("signIn.code")}
        onChangeText={onCodeChange}
        onSubmitEditing={() => verify.run()}
        style={styles.code}
        value={code}
      />
      <Button busy={resend.busy} label={t("signIn.resend")} onPress={resend.run} variant="quiet" />
      <ErrorText>{resend.error}</ErrorText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.semibold, fontSize: 24, letterSpacing: 8, textAlign: "center" },
});
