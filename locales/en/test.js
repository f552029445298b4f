// Where wording depends on the product, `any` is used unless the product has its own.
export const test = {
  position: "%{number} of %{total}",
  progress: "Progress through the test",
  prices: { between: "%{low} to %{high}", over: "More than %{low}", under: "Less than %{high}" },
  questions: {
    products: {
      title: { any: "What would you like to stop?" },
      hint: { any: "Pick the closest. You can fine-tune it later." },
      options: {
        cigarette: "Cigarettes",
        heated: "Heated tobacco",
        vape: "Vaping",
        hookah: "Hookah",
        cigarette_vape: "Cigarettes and vaping",
        cigarette_heated: "Cigarettes and heated tobacco",
        cigarette_hookah: "Cigarettes and hookah",
        heated_vape: "Heated tobacco and vaping",
      },
    },
    amount: {
      title: {
        any: "How many times a day, all together?",
        cigarette: "How many cigarettes a day?",
        heated: "How many sticks a day?",
        hookah: "How many sessions a day?",
        vape: "How many times a day do you vape?",
      },
      hint: {
        any: "A rough number is fine.",
        vape: "Count about 15 puffs, or ten minutes, as one time.",
      },
      options: {
        up_to_2: "2 or fewer",
        up_to_5: "3 to 5",
        up_to_10: "6 to 10",
        up_to_20: "11 to 20",
        up_to_30: "21 to 30",
        over_30: "More than 30",
      },
    },
    firstUse: {
      title: {
        any: "How soon after waking is your first one?",
        hookah: "How soon after waking is your first session?",
        vape: "How soon after waking do you first vape?",
      },
      hint: { any: "Think of an ordinary day." },
      options: {
        within_5: "Within 5 minutes",
        within_30: "6 to 30 minutes",
        within_60: "31 to 60 minutes",
        later: "After an hour",
        not_daily: "Not every day",
      },
    },
    urges: {
      title: { any: "How strong were your urges this past week?" },
      hint: { any: "At their strongest." },
      options: {
        faint: "Barely there",
        noticeable: "Noticeable, but I can wait",
        strong: "Hard to put off",
        overwhelming: "I can think of little else",
      },
    },
    holdingOff: {
      title: {
        any: "What is it like where you can't have one?",
        cigarette: "What is it like where you can't smoke?",
        hookah: "What is it like when you have to go without?",
        vape: "What is it like where you can't vape?",
      },
      hint: { any: "A long journey, say, or a family visit." },
      options: {
        easy: "No trouble",
        on_my_mind: "It's on my mind",
        restless: "I get restless or short-tempered",
        step_out: "I find a way to step out",
      },
    },
    night: {
      title: { any: "Does the urge ever get you up at night?" },
      hint: { any: "Or keep you from going to bed." },
      options: { never: "Never", sometimes: "Now and then", often: "Most nights" },
    },
    stress: {
      title: {
        any: "Under pressure, do you reach for one?",
        hookah: "After a hard day, do you turn to hookah?",
        vape: "Under pressure, do you reach for your vape?",
      },
      hint: { any: "A deadline, an argument, a worry." },
      options: {
        rarely: "Rarely",
        sometimes: "Sometimes",
        usually: "Usually",
        always: "Almost every time",
      },
    },
    routine: {
      title: { any: "Which moment would you miss most?" },
      hint: { any: "We'll plan for it together." },
      options: {
        coffee: "With coffee or tea",
        meals: "After a meal",
        breaks: "On a break or on the road",
        winding_down: "Winding down in the evening",
      },
    },
    company: {
      title: {
        any: "When do you have more than usual?",
        vape: "When do you vape more than usual?",
      },
      hint: { any: "Choose the one that fits best." },
      options: {
        friends: "With friends",
        drinking: "When I'm drinking alcohol",
        alone: "On my own",
        same: "It's much the same anywhere",
      },
    },
    feeling: {
      title: { any: "Which feeling brings the urge on most?" },
      hint: { any: "There is no wrong answer." },
      options: {
        tense: "Tense or rushed",
        bored: "Bored",
        low: "Low or lonely",
        cheerful: "Happy and relaxed",
      },
    },
    attempts: {
      title: { any: "Have you tried to stop before?" },
      hint: { any: "Every try teaches you something." },
      options: {
        none: "This is my first time",
        one_or_two: "Once or twice",
        three_to_five: "3 to 5 times",
        more: "More than 5 times",
      },
    },
    cost: {
      title: {
        any: "What does a pack cost you?",
        hookah: "What does a session cost you?",
        vape: "What does a pod or disposable cost you?",
      },
      hint: { any: "Only for counting what you save. You'll set the exact amount later." },
    },
  },
  result: {
    eyebrow: "Your result",
    title: "This is where your plan begins",
    outOf: "of 100",
    estimate: "An estimate of how firm the habit is, not a diagnosis.",
    bands: { high: "High", low: "Low", moderate: "Moderate", very_high: "Very high" },
    triggers: "Your triggers",
    charting: "Reading your answers",
    chartSpoken: "Your triggers, strongest first: %{list}.",
    byModel: "Charted by AI",
    byRules: "From your answers",
    localSummary: "We'll plan for %{first} and %{second} first, since they pull hardest.",
    save: "Save my plan",
    retake: { save: "Update my plan", title: "This is where you are now" },
  },
};
