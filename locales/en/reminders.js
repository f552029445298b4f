export const reminders = {
  // The soft hyphen is the line break at large text sizes.
  title: "Notifi\u00ADcations",
  subtitle: "Few and discreet. They never say what you are stopping.",
  channel: "Reminders",
  paused: "These are paused until you have a subscription and a quit date.",
  summary: {
    blocked: "Blocked",
    granted: "%{count} on",
    none: "Off",
    undetermined: "Not set up",
  },
  groups: { ritual: "Daily ritual", journey: "Along the way", community: "Community" },
  morning: {
    label: "Morning commitment",
    detail: "Unless you have already made it",
    time: "Morning time",
  },
  evening: {
    label: "Evening check-in",
    detail: "Unless you have already checked in",
    time: "Evening time",
  },
  milestone: { label: "Milestone reached", detail: "One reached at night waits for morning" },
  headsUp: {
    label: "Heads-up",
    detail: "Just before your hardest time of day, once your cravings show when that is",
    detailAt: "At %{time}, just before your hardest time of day",
  },
  posts: { label: "Post decisions", detail: "When a post of yours has been reviewed" },
  permission: {
    askTitle: "Would a reminder help?",
    askBody:
      "One in the morning, one in the evening and one at each milestone. You pick the times.",
    neededTitle: "Notifications aren't allowed yet",
    neededBody: "Your phone needs your permission before any of these can reach you.",
    allow: "Allow notifications",
    notNow: "Not now",
    blockedTitle: "Notifications are blocked",
    blockedBody: "Allow them for Leeward in your phone's settings. Your choices here are kept.",
    openSettings: "Open phone settings",
  },
  // Anyone near the phone can read these, so they never hint at what the app is for.
  lockScreen: {
    morning: { title: "A new day", body: "Take a moment to make today's commitment." },
    evening: { title: "How was today?", body: "Your check-in takes a few seconds." },
    milestone: { title: "A milestone: %{time}", body: "Take a moment to see how far you've come." },
    headsUp: { title: "A moment for you", body: "Now is a good time to look at your plan." },
  },
};
