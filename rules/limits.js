/** The longest text of each kind, in code points after trimming. */
export const TEXT_LIMITS = {
  coachMessage: 2000,
  decisionReason: 200,
  displayName: 30,
  goalName: 40,
  ifThenPlan: 200,
  post: 1000,
  quitReason: 120,
  recordingTitle: 40,
  slipNote: 200,
  triggerSummary: 400,
};

export const MAX_COST_PER_DAY = 10_000_000;
export const MAX_DAILY_UNITS = 200;
export const MAX_GOAL_PRICE = 10_000_000_000;
export const MAX_QUIT_REASONS = 10;
export const MAX_RECORDING_SECONDS = 60;

export const COACH_MESSAGES_PER_DAY = 50;
export const EARLIEST_DAY = "2000-01-01";
export const QUIT_DAYS_AHEAD = 30;
export const SIGN_IN_CODE_DIGITS = 6;
