import { COACH_INSTRUCTIONS } from "./coachInstructions.js";

const EARLIER_MESSAGES = { role: "user", text: "(Earlier messages are not shown.)" };

// Model servers read <|im_start|>, </s>, [INST] and the like as turn boundaries wherever they stand.
const CONTROL_TOKEN_START = /[<[](?=[^\s<>[\]]{1,40}[>\]])/g;

/** The whole of what the model is told, as chat completion messages. */
export function buildCoachPrompt(context, messages) {
  const system = `${COACH_INSTRUCTIONS}\n${JSON.stringify(describePerson(context))}`;
  return [{ content: system, role: "system" }, ...alternateTurns(messages)];
}

// Each field is named, so that one added to the context cannot reach the model unnoticed.
function describePerson({ daysSmokeFree, profile, score, triggers }) {
  const { costPerDay, currency, dailyUnits, displayName, products, quitAt } = profile;
  return {
    daysSmokeFree,
    profile: {
      costPerDay,
      currency,
      dailyUnits,
      displayName: displayName && breakControlTokens(displayName),
      products,
      quitAt,
    },
    score,
    triggers: triggers.map(({ name, weight }) => ({ name, weight })),
  };
}

// Some chat templates, Gemma's and Mistral's among them, refuse any order but user, model, user.
function alternateTurns(messages) {
  const chat = messages[0].role === "user" ? messages : [EARLIER_MESSAGES, ...messages];
  const turns = [];
  for (const message of chat) {
    const content = breakControlTokens(message.text);
    const role = message.role === "user" ? "user" : "assistant";
    if (turns.at(-1)?.role === role) turns.at(-1).content += `\n\n${content}`;
    else turns.push({ content, role });
  }
  return turns;
}

function breakControlTokens(text) {
  return text.replace(CONTROL_TOKEN_START, "$& ");
}
