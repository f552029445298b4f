export const home = {
  greetings: { afternoon: "Good afternoon", evening: "Good evening", morning: "Good morning" },
  crisis: "Crisis support",
  ring: {
    daysFree: { one: "day free", other: "days free" },
    daysToGo: { one: "day to go", other: "days to go" },
    hoursMinutes: "%{hours} h %{minutes} min",
    minutesSeconds: "%{minutes} min %{seconds} s",
    spoken: "%{days} %{caption}, %{rest}",
  },
  startsOn: "Your ring starts on %{day}.",
  counters: { life: "life, estimate", minutes: "minutes", money: "saved" },
  sums: {
    minutes: {
      title: "Minutes free",
      sinceQuit: "Every whole minute since you stopped, on %{since}.",
      sinceSlip:
        "Every whole minute since your last slip, on %{since}. The time before it is kept in Journey.",
    },
    money: {
      title: "Money saved",
      plain: "%{cost} a day for the %{time} since your quit date.",
      withSlips: {
        one: "%{cost} a day for the %{time} since your quit date. One slip takes off a tenth, so %{share} of it is counted.",
        other:
          "%{cost} a day for the %{time} since your quit date. Each of your %{count} slips takes off a tenth, so %{share} of it is counted.",
      },
      resting:
        "Each slip takes a tenth off this figure, so after ten it rests at nothing. Every time you held off still counted. A new quit date starts it afresh and keeps your history.",
      newDate: "Choose a new quit date",
    },
    life: {
      title: "Life gained",
      cigarettes:
        "%{each} minutes for each one avoided, at %{units} a day for %{time}. It is a cautious average from studies, not a promise.",
      other:
        "%{each} minutes for each time avoided, at %{units} a day for %{time}. The figure comes from studies of smoking, so for you it is only an illustration.",
    },
  },
  ritual: {
    title: "Today's ritual",
    done: "%{done} of %{total} done",
    streak: "%{count}-day streak",
  },
  milestone: {
    next: "Next: %{title}",
    toGo: "%{time} · %{left} to go",
    allTitle: "Your health journey",
    allDetail: "All ten milestones reached",
  },
  message: {
    title: "A message to yourself",
    detail: {
      one: "1 message ready for a hard moment",
      other: "%{count} messages ready for a hard moment",
      zero: "Record one while you feel strong",
    },
  },
  slip: { title: "Had a slip?", detail: "Log it and carry on from here" },
  setAside: {
    title: "Something wasn't saved",
    refused: "Your account couldn't take %{what}. Please enter it again.",
    unreadable:
      "Some data on this phone couldn't be read. Check that your latest entries are there.",
    kinds: {
      deleteCheckIn: "the removal of a check-in",
      deleteCrisis: "the removal of a craving",
      deleteSlip: "the removal of a slip",
      noteSlip: "a note on a slip",
      saveAttempt: "an earlier quit",
      saveCrisis: "a craving",
      savePlan: "a change to your plan",
      saveProfile: "a change to your settings",
      saveRitual: "part of a daily ritual",
      saveSlip: "a slip",
      saveTestResult: "a test result",
    },
  },
};
