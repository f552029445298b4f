/** A message is heard with the ringer off, and other apps' sound pauses for it. */
export const PLAYBACK_AUDIO_MODE = {
  allowsRecording: false,
  interruptionMode: "doNotMix",
  playsInSilentMode: true,
};
