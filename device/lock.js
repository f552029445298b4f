import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

export const lock = {
  /** Asks for the phone's biometrics or passcode, and gives whether they were accepted. */
  async authenticate(reason) {
    const { success } = await authenticateAsync({
      promptMessage: reason,
      requireConfirmation: false,
    });
    return success;
  },

  // `isEnrolledAsync` counts biometrics alone, and a passcode is enough.
  async isAvailable() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },
};
