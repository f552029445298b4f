import { MAX_RECORDING_SECONDS } from "@leeward/rules/limits";
import { SECOND_MS } from "@leeward/rules/time";
import { AudioModule, RecordingPresets, setAudioModeAsync } from "expo-audio";
import { AppState, Platform } from "react-native";

import { PLAYBACK_AUDIO_MODE } from "../constants/audioMode";

const LIMIT_MS = MAX_RECORDING_SECONDS * SECOND_MS;
const POLL_MS = 100;
const SILENCE_DB = -50;

function createRecorder() {
  const preset = RecordingPresets.HIGH_QUALITY;
  return new AudioModule.AudioRecorder({
    ...preset,
    ...preset[Platform.OS],
    isMeteringEnabled: true,
    numberOfChannels: 1,
  });
}

/** Reports progress until anything ends the recording, and gives the length it had reached. */
function follow(recorder, closed, { onProgress, signal }) {
  return new Promise((resolve) => {
    let durationMs = 0;
    // A call pauses the recorder without an event, and a stopped one reports no length.
    const poll = setInterval(() => {
      const { durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      if (signal.aborted || !recorder.isRecording) return end();
      durationMs = durationMillis;
      onProgress({ durationMs, level: Math.min(Math.max(1 - metering / SILENCE_DB, 0), 1) });
    }, POLL_MS);
    // Left alone, the microphone would open again by itself on the user's return.
    const leaving = AppState.addEventListener("change", (state) => state === "background" && end());
    closed.then(end);

    function end() {
      clearInterval(poll);
      leaving.remove();
      resolve(durationMs);
    }
  });
}

async function run(recorder, controls) {
  const closed = new Promise((resolve) => recorder.addListener("recordingStatusUpdate", resolve));
  await recorder.prepareToRecordAsync();
  const { uri } = recorder;
  recorder.record({ forDuration: MAX_RECORDING_SECONDS });
  const durationMs = await follow(recorder, closed, controls);
  const wasStopped = controls.signal.aborted;
  if (recorder.getStatus().canRecord) await recorder.stop();

  // iOS sends no last status for a recorder that the system itself has stopped.
  const silence = new Promise((resolve) => setTimeout(resolve, SECOND_MS, {}));
  const { error, hasError, mediaServicesDidReset } = await Promise.race([closed, silence]);
  if (hasError || mediaServicesDidReset) throw new Error(error ?? "The recorder was reset");

  if (wasStopped) return { durationMs, uri };
  if (durationMs > LIMIT_MS - SECOND_MS) return { durationMs: LIMIT_MS, uri };
  if (durationMs < SECOND_MS) throw new Error("The microphone is in use");
  return { durationMs, interrupted: true, uri };
}

export async function captureVoice(controls) {
  const recorder = createRecorder();
  try {
    await setAudioModeAsync({ ...PLAYBACK_AUDIO_MODE, allowsRecording: true });
    return await run(recorder, controls);
  } finally {
    recorder.release();
    // This can be refused during a call, which must not cost the recording. Players set it again.
    await setAudioModeAsync(PLAYBACK_AUDIO_MODE).catch(() => {});
  }
}
