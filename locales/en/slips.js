export const slips = {
  title: "Had a slip?",
  subtitle: "It is one moment, and it can teach you something. Log it and carry on from here.",
  log: "Log slip",
  time: {
    title: "When was it?",
    now: "Just now",
    earlier: "Earlier",
    future: "That time hasn't come yet.",
    chooseEarlier: "Choose an earlier day or time.",
    beforeQuit: "This is before your quit began, so it won't change your counters.",
  },
  note: {
    label: "Note (optional)",
    placeholder: "What was going on? What might help next time?",
    shorten: "Shorten the note to save it.",
  },
  logged: {
    title: "Slip logged",
    timerStart: "Your timer starts from here. Your streak and the time before this stay yours.",
    timer: "Your timer stands at %{time}. Your streak stays yours.",
    beforeQuit: "Your quit date is still ahead, so your counters stay as they are.",
    another: "Log another",
  },
  helplines: {
    medical: {
      title: "This may need help right now",
      body: "If someone is unwell or in danger, call the emergency number below. Nobody is alerted by your note.",
    },
    self_harm: {
      title: "You don't have to carry this alone",
      body: "What you wrote sounds heavy. Nobody is alerted by your note, so please talk to someone on a line below.",
    },
  },
  list: {
    title: "Your slips",
    empty: "None logged. If one happens, it will be kept here.",
    dateTime: "%{date} at %{time}",
    delete: "Delete the slip of %{dateTime}",
    showMore: "Show earlier slips",
  },
  deletion: {
    title: "Delete this slip?",
    body: "Your timer and savings will be counted without the slip of %{dateTime}.",
  },
  discard: {
    title: "Leave without logging?",
    body: "This slip and your note haven't been saved.",
    label: "Leave",
    cancelLabel: "Keep writing",
  },
};
