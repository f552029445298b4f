export const journey = {
  title: "Journey",
  views: { health: "Health", plan: "Plan", progress: "Progress" },
  health: {
    lockedBody: "This one opens in %{left}.",
    lockedTitle: "Still ahead of you",
    disclaimer:
      "These are typical timings, and every body is different. This is not medical advice.",
    lockedLabel: "%{title}, locked. %{detail}",
    reachedOn: "Reached on %{day}",
    sources: "Where this comes from",
    startsOn: "Your timeline starts on %{day}. The first change takes just twenty minutes.",
  },
  notices: {
    milestone: {
      title: "%{time} free",
      body: "You've reached a new milestone: %{title}.",
      open: "Read about it",
    },
    repeatedSlips: {
      title: "It's been a hard few days",
      body: "You can carry on from here, or take a fresh start with a new date. Your history stays either way, and a quit line adviser can help you plan.",
      newDate: "Pick a new quit date",
      quitLine: "Find a quit line",
      dismiss: "I'll carry on",
    },
    welcomeBack: {
      title: "Good to have you back",
      body: "However the last few days went, you can pick up from here. If anything happened, logging it keeps your numbers true.",
      logSlip: "Log a slip",
      dismiss: "Nothing to log",
    },
  },
};
