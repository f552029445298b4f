import { TRIGGER_ADVICE } from "./cannedTriggers.js";

/** For distress too vague for the wording rules, where a model would raise the card itself. */
export const CONCERNED_REPLY =
  "I'm glad you said so, and it matters more than anything about stopping. Talking to a person can help, and these lines are there for that.\n\nAre you safe right now?";

// The first topic that matches answers, so the more pressing ones come first.
const TOPICS = [
  [/\b(not ok(ay)?|frightens me|scares me)\b/i, () => CONCERNED_REPLY],
  [/\b(pregnan\w+|breastfeed\w*)/i, onPregnancy],
  [/\b(slip\w*|smoked|vaped|gave in|caved|had (one|a (cig\w*|puff|drag)))\b/i, onSlip],
  [/\b(patch\w*|gum|lozenges?|nrt|medic\w+|varenicline|cytisine|bupropion|dose)\b/i, onMedicines],
  ...Object.entries(TRIGGER_ADVICE).map(([name, { words }]) => [
    words,
    (context, text) => onTrigger(strongestMentioned(context, text) ?? name, context),
  ]),
  [/\b(crav\w+|urges?|tempt\w+|dying for|(want|need) (one|a|to (smoke|vape)))\b/i, onUrge],
  [/\b(sleep\w*|irritable|restless|angry|withdrawal|concentrat\w+|normal)\b/i, onWithdrawal],
  [/\b(money|sav(e|ed|ing|ings)|costs?)\b/i, onMoney],
  [/\b(plan\w*|triggers?|prepare|tomorrow)\b/i, onPlanning],
  [/\b(why|worth|motivat\w+|reasons?|progress)\b/i, onReasons],
  [/\b(i could|i will|i['’]ll|walk|thanks?|ok(ay)?|yes|better|passed)\b/i, onResolve],
  [/^(hi|hello|hey)\b/i, onGreeting],
];

const OPEN_QUESTIONS = [
  "Thank you for telling me. What feels hardest about that right now?",
  "That makes sense. What has helped you through a moment like it before?",
  "I'm with you. What is one small thing that would make the next hour easier?",
];

export function chooseReply(context, messages) {
  const { text } = messages.at(-1);
  const [, reply] = TOPICS.find(([words]) => words.test(text)) ?? [];
  if (reply) return reply(context, text);

  const lastAsked = OPEN_QUESTIONS.indexOf(messages.at(-2)?.text);
  return OPEN_QUESTIONS[(lastAsked + 1) % OPEN_QUESTIONS.length];
}

function strongestMentioned({ triggers }, text) {
  return triggers.find(({ name }) => TRIGGER_ADVICE[name].words.test(text))?.name;
}

function creditDays({ daysSmokeFree }) {
  if (!daysSmokeFree) return "You're at the very start, and talking it through counts.";
  return `You already have ${daysSmokeFree === 1 ? "a full day" : `${daysSmokeFree} days`} behind you.`;
}

function onPregnancy() {
  return "Stopping helps at any stage of pregnancy. Please talk to your midwife or doctor, who can offer support and say which aids are right for you.\n\nCould you contact them today?";
}

function onSlip() {
  return "Thank you for saying so. A slip doesn't undo what you've learned, and the best time to begin again is now. Put whatever is left out of reach.\n\nWhat was happening just before it?";
}

function onMedicines({ score }) {
  const fit = score >= 50 ? `With a score of ${score}, they are well worth asking about. ` : "";
  return `Nicotine replacement and prescription medicines both help people to stop, most of all alongside counselling. ${fit}I can't advise on doses, but a pharmacist or doctor can.\n\nCould you ask one this week?`;
}

function onTrigger(name, context) {
  const { cue, step } = TRIGGER_ADVICE[name];
  const isTheirs = context.triggers.some((trigger) => trigger.name === name);
  const opening = isTheirs
    ? `Your test showed ${cue} as one of your cues`
    : `For many people ${cue} is a cue`;
  return `${opening}, so it makes sense that this one is loud. ${creditDays(context)}\n\nCould you ${step}?`;
}

function onUrge(context) {
  return `Let's ride this one out. The strongest part often passes in about three minutes, and you needn't fight it: breathe out slowly and watch it rise and fall. ${creditDays(context)}\n\nWhere do you feel it most?`;
}

function onWithdrawal({ daysSmokeFree }) {
  const stage =
    daysSmokeFree < 28
      ? "Restlessness, a short temper and poor sleep peak in the first week, and usually fade within four."
      : `After ${daysSmokeFree} days withdrawal has usually faded, so it is worth telling a doctor if this goes on.`;
  return `That sounds wearing. ${stage}\n\nWhat could you take off your plate today?`;
}

function onMoney(context) {
  const { costPerDay, currency } = context.profile;
  if (!costPerDay) return onReasons(context);
  const weekly = (7 * costPerDay).toLocaleString("en", { currency, style: "currency" });
  return `Each week without it keeps about ${weekly} in your pocket. ${creditDays(context)}\n\nWhat would you like that money to become?`;
}

function onPlanning({ triggers }) {
  const { cue, step } = TRIGGER_ADVICE[triggers[0]?.name ?? "stress"];
  return `It helps to decide before the moment comes. Let's begin with ${cue}: when it brings an urge, you could ${step}.\n\nHow would you put that in your own words, as "if this, then that"?`;
}

function onReasons(context) {
  return `It's natural to wonder. ${creditDays(context)} Something mattered enough for you to begin.\n\nWhat were you hoping would be different?`;
}

function onResolve(context) {
  return `Good. Small steps like that are how a new routine takes hold. ${creditDays(context)}\n\nWho could you tell, so that you have someone on your side?`;
}

function onGreeting(context) {
  const { displayName } = context.profile;
  return `Hello${displayName ? `, ${displayName}` : ""}. ${creditDays(context)}\n\nHow is today going?`;
}
