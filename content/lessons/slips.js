export const slips = {
  id: "lesson-06",
  title: "If you slip",
  body: `
Ships hold their lifeboat drill in harbour, in good weather. Nobody takes it as a plan to sink. Read
this in the same spirit, whether or not you ever need it.

A slip is any use after you have stopped, even a puff. Two stories tend to turn up straight
afterwards. One says that it was nothing, and that you can evidently have one now and then. The
other says that it was everything, and that you may as well carry on now. They sound like opposites,
but notice that they recommend the same next step.

The truth lies between them. A slip matters: research with people who smoke shows that one makes
another more likely, including over the very next day. And a slip decides nothing. What you do in
the following hour is still entirely open.

## The drill

1. **Stop where you are.** You don't have to finish it, or the packet, or the evening.
2. **Get rid of the rest.** Hand it back or put it beyond reach. The money is spent either way.
3. **Move.** Go to another room, or another street. Wash your hands and drink some water.
4. **Begin again now.** Monday is too far off, and so is tomorrow morning.
5. **Take extra care for a day.** Keep away from your hardest situations, and tell someone who will
   be kind about it.

## Afterwards

Log it in Leeward. The timer will start again from that moment, because it is an honest clock. Your
longest run stays in your history and your check-in streak carries on. So does everything you have
learned. Each craving you got through really happened.

Then, when you feel steadier, be curious. Where were you, and who with? How had the day been? What
did you tell yourself just before? Where did it come from? Usually there is a point, some way ahead
of the slip itself, at which a small change would have been enough. That point is your next if-then
plan.

Mind how you speak to yourself while you look. It is tempting to think that being harsh will keep
you in line, but in studies of people stopping smoking, it is falling confidence that goes along
with sliding back. Your confidence is worth protecting. Think of what you would say to a friend who
rang you with the same news. You wouldn't tell them it didn't matter, and you wouldn't call them
names. You would say, "All right. What happened? What now?"

## One small thing

Write the one sentence you would want to hear five minutes after a slip. Keep it in your notes, or
record it as a message to yourself.
`,
};
