export const ifThenPlans = {
  id: "lesson-05",
  title: "If this, then that",
  body: `
Compare two plans for the same afternoon.

> I'll try to be strong after lunch.

> If I have finished lunch, then I will take my plate to the sink and walk to the end of the road.

The first is a hope. It leaves all the real work, deciding what to do, until the very moment when
you are least able to do it. The second has done that work in advance. When the plate is empty, you
already know what comes next.

Plans of the second kind are called if-then plans. Across twelve studies of people stopping smoking,
those who made them were roughly twice as likely to stop, on average, as those who didn't. The
studies varied a good deal, but that is a fine return on one sentence.

In a way you have been running on such plans for a long time. If the car starts, if the call ends,
if the credits roll, then reach for it. You are keeping the first half and writing a new ending.

## Getting the "if" right

Choose a moment that a camera could record. "If I'm stressed" is hard to spot from the inside until
it is well under way. "If I put the phone down after talking to my landlord" can't be missed. Look
for the earliest point in the chain, too. Standing up to fetch your coat is an easier place to turn
than the back door.

## Getting the "then" right

Make it something you do. "Then I won't" leaves you standing in the same spot with empty hands. A
good "then" can be started within a few seconds, needs nothing you don't have with you, and is easy
enough for your worst day. Running five kilometres is a poor one. Running the cold tap and drinking
a glass of water is a good one.

Some to borrow:

- If someone offers, then I'll say "No thanks" and ask them a question.
- If I'm waiting for the bus, then I'll put in my earphones and play one song.
- If I shut the laptop for the day, then I'll go straight to the shower.

## When a plan doesn't hold

Treat it as a draft. Did you miss the moment? Sharpen the "if". Did you notice it and not want to
bother? Shrink the "then". Two or three plans that you know by heart will serve you better than a
dozen that you would have to look up.

## One small thing

Open Plan, under Journey, and write one if-then plan for your strongest trigger. Say it aloud once,
and picture yourself doing it.
`,
};
