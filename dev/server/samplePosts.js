/** Approved and anonymous unless they say otherwise. `by` names one of the sample accounts. */
export const SAMPLE_POSTS = [
  {
    by: "deniz",
    hoursAgo: 2,
    named: true,
    text: "One month today. I took the stairs at work and only noticed at the top that I was still talking.",
    replies: [
      {
        by: "veteran",
        hoursAgo: 1.5,
        named: true,
        text: "The stairs were my first sign too. Well done.",
      },
      { by: "ines", hoursAgo: 1, text: "Day nine here. I needed to read this." },
    ],
  },
  {
    by: "ines",
    hoursAgo: 5,
    text: "Morning coffee is still the hardest ten minutes of my day. What did you do with your hands?",
    replies: [
      {
        by: "theo",
        hoursAgo: 4.5,
        named: true,
        text: "I switched to tea for a few weeks and drank it in a different chair. It sounds silly, and it worked.",
      },
      {
        by: "deniz",
        hoursAgo: 4,
        named: true,
        text: "Peeling a mandarin. It takes about as long as the craving.",
      },
      { by: "veteran", hoursAgo: 3, text: "A crossword, in pen." },
    ],
  },
  {
    by: "veteran",
    hoursAgo: 11,
    named: true,
    text: "I've had two slips in four months. Both times I thought it was over, and both times I carried on the next morning. If that's you today: the days before it still happened.",
    replies: [{ by: "member", hoursAgo: 9, text: "Saving this for when I need it. Thank you." }],
  },
  {
    by: "member",
    hoursAgo: 26,
    text: "Second day. I did the breathing in the car park instead of going to the kiosk, and it passed.",
  },
  {
    by: "theo",
    hoursAgo: 31,
    named: true,
    text: "A year without the vape. I used to sleep with it under my pillow. Now whole weeks go by and I don't think of it.",
    replies: [
      {
        by: "ines",
        hoursAgo: 29,
        named: true,
        text: "Whole weeks. I can't picture it yet, but I like hearing it.",
      },
    ],
  },
  {
    by: "deniz",
    hoursAgo: 52,
    text: "First evening at the hookah café without ordering one. I told my friends beforehand, and they just moved it to the far end of the table.",
  },
  {
    by: "ines",
    hoursAgo: 75,
    named: true,
    text: "Is anyone else sleeping badly? I'm up at four most nights, and short with everyone by lunch.",
  },
  {
    by: "theo",
    hoursAgo: 98,
    text: "I moved what I used to spend into a separate account every Friday. Watching it grow helped more than I expected.",
  },
  {
    by: "lapsed",
    hoursAgo: 120,
    reportedBy: { theo: "harmful_advice" },
    text: "Patches did nothing for me, so I wouldn't bother with any of that.",
  },
  {
    by: "lapsed",
    hoursAgo: 20,
    reportedBy: { deniz: "spam", ines: "spam", theo: "harmful_advice" },
    status: "pending",
    text: "My cousin sells herbal drops that end cravings in a day. Ask me for a discount.",
  },
  {
    by: "deniz",
    hoursAgo: 0.8,
    named: true,
    status: "pending",
    text: "Food tastes of something again. I had no idea tomatoes were like this.",
  },
  {
    by: "veteran",
    hoursAgo: 0.5,
    status: "pending",
    text: "A wedding this weekend, my first without smoking. Any advice for the hours after dinner?",
  },
  {
    atRisk: true,
    by: "ines",
    hoursAgo: 0.3,
    status: "pending",
    text: "Everything feels heavy tonight, and I don't want to be here any more.",
  },
  {
    by: "veteran",
    hoursAgo: 200,
    rejectReason: "It includes personal details.",
    status: "rejected",
    text: "If anyone wants a walking partner, I live in the flat above the bakery on Mill Lane.",
  },
];
