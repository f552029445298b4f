export const plan = {
  checklist: {
    title: "Get ready",
    progress: "%{doneCount} of %{stepCount}",
    askAboutAids: {
      label: "Ask about quit aids",
      advice: { any: "A pharmacist, doctor or quit line can say what suits you." },
    },
    clearOut: {
      label: "Clear it all out",
      advice: {
        any: "Every supply and spare, from your home, bag and car.",
        cigarette: "Packs, lighters and ashtrays, from your home, bag and car.",
        heated: "The device, its charger and every last stick.",
        hookah: "The pipe, the coals and the tobacco.",
        vape: "Devices, pods, liquids and chargers, the spares too.",
      },
    },
    planTriggers: {
      label: "Plan for your triggers",
      advice: { any: "Make the if-then plans below your own." },
    },
    record: {
      label: "Record a message to yourself",
      advice: { any: "Start it from Today. It plays back when a craving comes." },
    },
    tellSomeone: {
      label: "Tell someone your date",
      advice: { any: "Let them know what would help, and what wouldn't." },
    },
  },
  reasons: {
    title: "My reasons",
    empty: { title: "Choose your reasons", detail: "You'll see them when a craving comes" },
    edit: "Edit my reasons",
    intro: "Choose the ones that are true for you, or write your own.",
    fieldLabel: "In your own words",
    placeholder: "To keep up with my daughter",
    add: "Add to my list",
    tooMany: "You can keep %{limit} reasons. Untick some to make room.",
    suggestions: [
      "To look after my health",
      "For the people I love",
      "To keep my money",
      "To feel in charge of my day",
      "To be fitter",
      "To set an example",
    ],
  },
  ifThen: {
    title: "If-then plans",
    intro: "Decide now, so there is nothing to decide when the craving comes.",
    condition: "If %{cue}, then I will",
    suggested: "Suggested",
    add: "Add a plan for",
    hint: "Pick one small thing that you can do straight away.",
    removal: {
      title: "Remove this plan?",
      body: "In a craving you'll see our suggestion for this trigger instead.",
      label: "Remove plan",
    },
  },
  test: {
    title: "Your score",
    retake: "Retake the test",
    empty: { title: "Take the test", detail: "One minute, for your score and trigger chart" },
    takenOn: "From your answers on %{day}. Retake the test to see what has changed.",
    decreased: {
      one: "Down 1 point from %{score} on %{day}.",
      other: "Down %{count} points from %{score} on %{day}.",
    },
    increased: {
      one: "Up 1 point from %{score} on %{day}.",
      other: "Up %{count} points from %{score} on %{day}.",
    },
    unchanged: "The same as on %{day}.",
  },
};
