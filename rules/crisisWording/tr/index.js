import { SHARED_WORDS } from "../commonWords.js";
import { CONCEPTS } from "./concepts.js";
import { IDIOMS } from "./idioms.js";
import * as medical from "./medical.js";
import * as medicalHints from "./medicalHints.js";
import * as selfHarm from "./selfHarm.js";
import * as selfHarmHints from "./selfHarmHints.js";
import * as spelling from "./spelling.js";
import { WORDS } from "./words.js";

export const turkish = {
  idioms: IDIOMS,
  medical: { ...medical, hints: medicalHints },
  selfHarm: { ...selfHarm, hints: selfHarmHints },
  spelling,
  words: { ...SHARED_WORDS, ...WORDS, ...CONCEPTS },
};
