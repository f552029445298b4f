/** For each trigger: what the canned coach calls it, a step that it offers, and words that mean it. */
export const TRIGGER_ADVICE = {
  alcohol: {
    cue: "alcohol",
    step: "keep to soft drinks for now, with one in your hand",
    words: /\b(alcohol|beers?|wine|drinks|drinking|pub|bar|party)\b/i,
  },
  boredom: {
    cue: "boredom",
    step: "give your hands a five-minute job",
    words: /\b(bored|boredom|boring|nothing to do)\b/i,
  },
  breaks: {
    cue: "taking a break",
    step: "keep the break but walk a different way",
    words: /\b(breaks?|driving|commute)\b/i,
  },
  coffee: {
    cue: "coffee",
    step: "take your cup somewhere new",
    words: /\b(coffee|tea|espresso)\b/i,
  },
  friends: {
    cue: "being with friends",
    step: "tell one friend beforehand that you have stopped",
    words: /\b(friends?|mates?|colleagues?|going out)\b/i,
  },
  meals: {
    cue: "the end of a meal",
    step: "leave the table straight away and brush your teeth",
    words: /\b(meals?|lunch|dinner|breakfast|after eating)\b/i,
  },
  mood: {
    cue: "a low mood",
    step: "send a message to someone you like",
    words: /\b(sad|low|down|lonely|miserable|mood)\b/i,
  },
  stress: {
    cue: "stress",
    step: "step away for four slow breaths",
    words: /\b(stress\w*|tense|anxious|deadline|argument|overwhelmed)\b/i,
  },
  waking: {
    cue: "the start of the day",
    step: "change the order of your morning, shower first",
    words: /\b(mornings?|wake|waking|woke)\b/i,
  },
};
