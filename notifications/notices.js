import { MILESTONES } from "@leeward/rules/milestones";
import { t } from "../locales";

const ROUTES = {
  evening: "/ritual",
  headsUp: "/journey?view=plan",
  morning: "/ritual",
  posts: "/community?tab=mine",
  ...Object.fromEntries(MILESTONES.map(({ id }) => [id, `/milestone/${id}`])),
};

/** What a planned reminder says, and where a tap on it leads. */
export function noticeFor({ kind, milestoneId }) {
  const time = milestoneId && t(`milestones.${milestoneId}.time`);
  return {
    body: t(`reminders.lockScreen.${kind}.body`),
    route: ROUTES[milestoneId ?? kind],
    title: t(`reminders.lockScreen.${kind}.title`, { time }),
  };
}

/** A route can arrive from outside the app, so only those that Leeward sends are followed. */
export function isNoticeRoute(route) {
  return Object.values(ROUTES).includes(route);
}

export function isTabRoute(route) {
  return route === ROUTES.headsUp || route === ROUTES.posts;
}
