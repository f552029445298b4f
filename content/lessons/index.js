import { alcohol } from "./alcohol";
import { anger } from "./anger";
import { bargaining } from "./bargaining";
import { boredom } from "./boredom";
import { breathing } from "./breathing";
import { coffee } from "./coffee";
import { earlierAttempts } from "./earlierAttempts";
import { friends } from "./friends";
import { heatedTobacco } from "./heatedTobacco";
import { hookah } from "./hookah";
import { ifThenPlans } from "./ifThenPlans";
import { missingIt } from "./missingIt";
import { mood } from "./mood";
import { mornings } from "./mornings";
import { movement } from "./movement";
import { oneDay } from "./oneDay";
import { quitLines } from "./quitLines";
import { quitMedicines } from "./quitMedicines";
import { rewards } from "./rewards";
import { sleep } from "./sleep";
import { slips } from "./slips";
import { stayingStopped } from "./stayingStopped";
import { stress } from "./stress";
import { urges } from "./urges";
import { values } from "./values";
import { vaping } from "./vaping";
import { weight } from "./weight";
import { withdrawal } from "./withdrawal";

/** In reading order. Saved rituals name a lesson by its id, so an id never changes. */
export const LESSONS = [
  oneDay,
  withdrawal,
  quitMedicines,
  urges,
  ifThenPlans,
  slips,
  coffee,
  sleep,
  values,
  alcohol,
  stress,
  movement,
  quitLines,
  friends,
  mood,
  bargaining,
  mornings,
  vaping,
  breathing,
  weight,
  heatedTobacco,
  boredom,
  hookah,
  anger,
  earlierAttempts,
  missingIt,
  rewards,
  stayingStopped,
].map((lesson, index) => ({ ...lesson, order: index + 1 }));
