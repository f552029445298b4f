export const moderation = {
  title: "Moderation",
  tabs: { barred: "Barred", pending: "Pending", reported: "Reported" },
  labelWithCount: "%{label} · %{count}",
  empty: {
    barred: { body: "Authors who are barred from posting show here.", title: "Nobody is barred" },
    pending: { body: "No post is waiting for review.", title: "All clear" },
    reported: { body: "No report is open.", title: "All clear" },
  },
  refresh: "Check again",
  forbidden: {
    body: "This account doesn't have the moderator role.",
    title: "For moderators only",
  },
  flags: { atRisk: "May be at risk", barred: "Author barred", hidden: "Hidden by reports" },
  actions: {
    approve: "Approve",
    bar: "Bar author",
    dismiss: "Dismiss reports",
    reject: "Reject",
    remove: "Remove",
    unbar: "Lift bar",
  },
  conflict: "That item changed before your decision arrived, so nothing was done.",
  dialogTitles: {
    bar: "Bar this author from posting?",
    reject: "Reject this post",
    remove: "Remove this post",
  },
  reasonLabel: "Reason, shown to the author",
  customReason: "My own words",
  presetsLabel: "Common reasons",
  presets: [
    {
      label: "Unkind",
      reason: "It could hurt someone here. You're welcome to put it more gently.",
    },
    {
      label: "Medical advice",
      reason: "It gives medical advice, which we leave to professionals.",
    },
    { label: "Personal details", reason: "It has details that could identify someone." },
    { label: "Selling", reason: "It advertises or offers something." },
    {
      label: "Needs a person",
      reason:
        "This deserves more than a post can give. Please call one of the helplines, where someone can talk with you now.",
    },
  ],
  barBody:
    "They can still read and use the rest of Leeward. You won't learn who they are, and you can lift it under Barred.",
};
