import { coach } from "./coach";
import { common } from "./common";
import { community } from "./community";
import { crisis } from "./crisis";
import { helplines } from "./helplines";
import { home } from "./home";
import { journey } from "./journey";
import { legal } from "./legal";
import { lock } from "./lock";
import { messages } from "./messages";
import { milestones } from "./milestones";
import { moderation } from "./moderation";
import { onboarding } from "./onboarding";
import { paywall } from "./paywall";
import { plan } from "./plan";
import { progress } from "./progress";
import { quit } from "./quit";
import { reminders } from "./reminders";
import { ritual } from "./ritual";
import { settings } from "./settings";
import { signIn } from "./signIn";
import { slips } from "./slips";
import { test } from "./test";
import { triggers } from "./triggers";

export const en = {
  coach,
  common,
  community,
  crisis,
  helplines,
  home,
  journey,
  legal,
  lock,
  messages,
  milestones,
  moderation,
  onboarding,
  paywall,
  plan,
  progress,
  quit,
  reminders,
  ritual,
  settings,
  signIn,
  slips,
  test,
  triggers,
};
