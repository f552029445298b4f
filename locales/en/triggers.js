// `cue` follows "If", and `suggestion` follows "then I will".
export const triggers = {
  alcohol: {
    cue: "I'm having a drink",
    name: "Alcohol",
    noun: "alcohol",
    suggestion: "make the next one water and stay indoors",
  },
  boredom: {
    cue: "I'm bored",
    name: "Boredom",
    noun: "boredom",
    suggestion: "give my hands a five-minute job",
  },
  breaks: {
    cue: "I'm on a break or on the road",
    name: "Breaks and travel",
    noun: "breaks",
    suggestion: "take a different route and put on a song I like",
  },
  coffee: {
    cue: "I'm having coffee or tea",
    name: "Coffee or tea",
    noun: "coffee",
    suggestion: "take my cup somewhere new",
  },
  friends: {
    cue: "a friend offers me one",
    name: "With friends",
    noun: "company",
    suggestion: "say “No thanks, I've stopped” and change the subject",
  },
  meals: {
    cue: "I've just eaten",
    name: "After meals",
    noun: "meals",
    suggestion: "get up straight away and brush my teeth",
  },
  mood: {
    cue: "I feel low",
    name: "Feeling low",
    noun: "low moods",
    suggestion: "message someone I trust",
  },
  stress: {
    cue: "I feel stressed",
    name: "Stress",
    noun: "stress",
    suggestion: "step away and take four slow breaths",
  },
  waking: {
    cue: "I've just woken up",
    name: "Waking up",
    noun: "mornings",
    suggestion: "drink a glass of water and get in the shower",
  },
};
