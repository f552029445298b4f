export const onboarding = {
  title: "A calmer way\nto stop.",
  intro: "Cigarettes, heated tobacco, vapes or hookah. No lectures, just steady help.",
  promises: {
    help: { detail: "For the hardest three minutes", title: "Help in one touch" },
    plan: { detail: "Built from your own triggers", title: "A plan that fits you" },
    privacy: { detail: "Never sold, never used for ads", title: "Private by design" },
  },
  start: "Start",
  returning: "I already have an account",
  notAdvice: "Not medical advice ·",
  fetching: "Bringing your plan to this phone",
  signOut: "Sign out",
};
