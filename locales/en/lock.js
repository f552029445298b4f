export const lock = {
  title: "Leeward is locked",
  subtitle: "Breathing and the helplines are always open.",
  unlock: "Unlock",
  unlockReason: "Unlock Leeward",
  breathe: "Breathe with me",
  switch: "App lock",
  switchDetail: "Asks for your face, fingerprint or passcode",
  switchReason: "Change the app lock",
  paused: "Paused, because this phone has no passcode",
  needsPasscode: "Set a passcode in your phone's settings first. The app lock uses it.",
};
