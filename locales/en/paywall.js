export const paywall = {
  eyebrow: "Subscription",
  title: "Steady help, every day",
  intro: "One subscription opens all of Leeward.",
  lapsed: "Your subscription has ended. Your progress is safe, and it has kept counting.",
  includesTitle: "What's included",
  includes: [
    "Crisis support in one touch, also offline",
    "Your plan, progress and health journey",
    "An AI coach at any hour",
    "Daily lessons and a kind community",
  ],
  choose: "Plans",
  plans: {
    annual: { name: "Annual", price: "%{price} a year" },
    weekly: { name: "Weekly", price: "%{price} a week" },
  },
  annualDetail: "Works out at %{price} a week",
  weeklyDetail: "Pay as you go",
  subscribe: "Subscribe",
  restore: "Restore",
  renewal:
    "%{price}, charged to your store account. It renews by itself unless you cancel in the store at least 24 hours before the period ends.",
  terms: "Terms",
  privacy: "Privacy",
  cancelled: "No purchase was made. Take your time.",
  declined: "The store couldn't complete the purchase. Please try again.",
  nothingToRestore: "We found no current subscription on this store account.",
  unconfirmed:
    "Your purchase went through, but we couldn't confirm it yet. Tap Restore when you're online. You won't pay twice.",
  unavailableTitle: "The store is unavailable",
  unavailableBody: "Subscriptions can't be loaded right now. The helplines are always open to you.",
};
