import { Stack } from "expo-router";

import { PreviewPage, RecordingPage, SetupPage } from "../../../components/messages";
import { useNewMessage } from "../../../hooks/useNewMessage";

export default function RecordScreen() {
  const { handleBack, isFirstMessage, phase, previewProps, recorder } = useNewMessage();

  return (
    <>
      <Stack.Screen options={{ gestureEnabled: phase === "setup" }} />
      {phase === "setup" ? (
        <SetupPage isFirstMessage={isFirstMessage} onBack={handleBack} recorder={recorder} />
      ) : null}
      {phase === "recording" ? (
        <RecordingPage onStop={recorder.stopRecording} {...recorder.progress} />
      ) : null}
      {phase === "preview" ? <PreviewPage onBack={handleBack} {...previewProps} /> : null}
    </>
  );
}
