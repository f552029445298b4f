import {
  CDC,
  COCHRANE,
  HEATED_REVIEW,
  IF_THEN_REVIEW,
  LUNG_ASSOCIATION,
  NHS,
  VAPING_REVIEW,
  WITHDRAWAL_REVIEW,
} from "./sources";

// For people who only vape or use heated tobacco. What is known only of smoking is marked as such.
export const noSmoke = {
  "20m": {
    sources: [NHS, HEATED_REVIEW],
    body: `
Nicotine hurries the heart along, however it is taken. About twenty minutes after your last use,
your pulse is likely to be settling.

That timing was measured in people who smoked. Since it is an effect of nicotine, it probably holds
for you too.

## For now

Rest two fingers on your wrist for a few slow breaths, then put your device somewhere out of reach.
`,
  },
  "8h": {
    sources: [CDC],
    body: `
The nicotine from your last use is falling, and most of it will be gone in about a day.

If you were used to topping up little and often, this may be the longest waking gap you have had
for some time. Your body notices, and asks. That asking is what a craving is.

## For now

The strongest part often passes in about three minutes, and longer is normal too. Keep something
else in the pocket that your hand keeps going to.
`,
  },
  "24h": {
    sources: [CDC, NHS],
    body: `
Most of the nicotine from your last use has now left your blood. The figure comes from people who
smoked, and some sources put it at one day and others at two.

If you use patches, gum or another nicotine replacement, some is still there, as it is meant to be.
This day counts just the same.

## For now

You have met every hour of the day once. Pick the hardest, and decide how you will meet it tomorrow.
`,
  },
  "48h": {
    sources: [WITHDRAWAL_REVIEW],
    body: `
Your body is getting used to doing without. Restlessness is common now, and so are impatience, poor
sleep and a mind that won't stay on one thing.

These are recognised parts of withdrawal, known mostly from people who stopped smoking. They pass.

## For now

Give the restlessness somewhere to go. A short walk, even a gentle one, can quieten a craving for a
while.
`,
  },
  "72h": {
    sources: [WITHDRAWAL_REVIEW],
    body: `
In studies of people who stopped smoking, withdrawal peaks during the first week. It is reasonable
to expect something similar, so if today feels like a lot, you may be near the top of the hill.

How you feel this week is not how life without nicotine will feel.

## For now

Ask less of yourself where you can, and tell one person close to you why you might be a little short
with them.
`,
  },
  "2w": {
    sources: [WITHDRAWAL_REVIEW],
    body: `
Withdrawal is often easing by now. In people who stop smoking it usually lasts two to four weeks,
and that is the best guide we have.

It seldom fades in a straight line. A hard afternoon can follow three easy days and still be part of
getting better.

## For now

Look at your mood and cravings in Progress. A fortnight of check-ins can show what a single day hides.
`,
  },
  "1mo": {
    sources: [WITHDRAWAL_REVIEW],
    body: `
After a month, most withdrawal symptoms have usually faded, going by studies of people who stopped
smoking. Sleep, patience and concentration tend to be finding their level again.

If low mood or anxiety is staying with you, talk to a doctor. You don't have to wait it out alone.

## For now

See what a month has saved you, and spend a little of it on something you will enjoy.
`,
  },
  "3mo": {
    sources: [VAPING_REVIEW, IF_THEN_REVIEW],
    body: `
You have had three months of practice at new routines: some ninety mornings, and many more breaks
and meals.

Research can't yet say what changes in the body at this point after vaping or heated tobacco, so we
won't guess. It does suggest that deciding ahead how to meet a trigger helps people stop.

## For now

Read through your if-then plans. Keep the ones that you use, and rewrite any that you have outgrown.
`,
  },
  "9mo": {
    sources: [LUNG_ASSOCIATION],
    body: `
By now you have met most everyday triggers without it, and met them many times.

People who stopped smoking find that an occasional craving can return after months or even years.
If one finds you, it says nothing about how far you have come, and it passes as the others did.

## For now

Think of the rarer days ahead, such as a long journey or a celebration, and plan for one of them.
`,
  },
  "1y": {
    sources: [COCHRANE, HEATED_REVIEW],
    body: `
A full year, with every season in it.

The long-term effects of vaping and heated tobacco are still being studied, so nobody can honestly
put a number on what you have gained. Neither is thought to be harmless, and you have given your
body a year away from them.

## For now

Mark the day. If you feel like it, tell someone in the community what got you through the first week.
`,
  },
};
