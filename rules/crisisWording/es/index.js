import { IDIOMS } from "./idioms.js";
import * as medical from "./medical.js";
import * as selfHarm from "./selfHarm.js";
import * as spelling from "./spelling.js";
import { WORDS } from "./words.js";

export const spanish = { idioms: IDIOMS, medical, selfHarm, spelling, words: WORDS };
