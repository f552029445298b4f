/** The screen that each stage starts on. */
export const STAGE_HOMES = {
  expired: "/sign-in",
  fetching: "/fetching",
  guest: "/welcome",
  member: "/",
  undated: "/quit-date",
  unpaid: "/paywall",
  untested: "/test",
};

/**
 * The stages at which each route opens; any route not named is public. A closed route leads to the
 * first open one, so each stage's home stands before its other routes.
 */
export const ROUTE_STAGES = {
  "(tabs)": ["member"],
  "(member)": ["member"],
  welcome: ["guest"],
  "sign-in": ["guest", "expired"],
  fetching: ["fetching"],
  paywall: ["unpaid"],
  "quit-date": ["undated"],
  test: ["guest", "untested", "member"],
  result: ["guest", "untested", "member"],
  "(account)": ["unpaid", "untested", "undated", "member"],
};
