export const signIn = {
  headings: {
    expired: {
      subtitle: "It has been a while. Everything is still here, just as you left it.",
      title: "Sign in again",
    },
    new: {
      subtitle: "An account keeps your plan safe if you change phones. No password needed.",
      title: "Keep your plan",
    },
    returning: {
      subtitle: "Sign in, and your plan and history come with you.",
      title: "Welcome back",
    },
  },
  email: "E-mail address",
  emailHint: "We only use it to send your sign-in code.",
  emailInvalid: "That doesn't look like an e-mail address. Check it for spaces or a missing @.",
  sendCode: "Send me a code",
  usePasskey: "Use a passkey",
  codeTitle: "Check your e-mail",
  codeSentTo: "We sent a 6-digit code to %{email}. It works for 10 minutes.",
  code: "Sign-in code",
  codeInvalid: "The code has 6 digits.",
  verify: "Sign in",
  resend: "Send a new code",
  resent: "A new code is on its way. Use the newest one.",
};
