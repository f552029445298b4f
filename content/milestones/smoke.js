import { ACS, CDC, LUNG_ASSOCIATION, NHS, WHO, WITHDRAWAL_REVIEW } from "./sources";

export const smoke = {
  "20m": {
    sources: [NHS, WHO],
    body: `
Nicotine hurries the heart along. About twenty minutes after you last smoked, your pulse is
starting to settle and your blood pressure is coming down with it.

You may not feel a thing, and you didn't have to do anything to earn it except wait. Much of
recovery is like that.

## For now

Rest two fingers on your wrist for a few slow breaths. That is the first change, already under way.
`,
  },
  "8h": {
    sources: [NHS, WHO, CDC],
    body: `
Smoke carries carbon monoxide, a gas that takes the place of oxygen in your blood. By about eight
hours its level has halved, and your oxygen is recovering.

Health bodies differ on when it is back to normal, from twelve hours to several days. They agree on
the direction.

## For now

Cravings may be arriving. The strongest part of one often passes in about three minutes, and longer
is normal too. Crisis support is one touch away on Today.
`,
  },
  "24h": {
    sources: [CDC, NHS],
    body: `
Most of the nicotine from the last time you smoked has now left your blood. Some sources put that
at one day and others at two.

If you use patches, gum or another nicotine replacement, you still have some nicotine in you, as
you are meant to. This day counts just the same.

## For now

You have been once round the clock: a waking, some meals, an evening. Notice which hour was the
hardest, and decide what you will do when it comes round again.
`,
  },
  "48h": {
    sources: [NHS],
    body: `
At around two days, taste and smell may be sharpening. Your lungs are also starting to clear out
mucus.

It can be subtle, and it comes later for some people than for others. If you mostly feel restless
today, that is common too, and it passes.

## For now

Pick something with a real scent, such as an orange or fresh bread, and give it your whole
attention for a minute.
`,
  },
  "72h": {
    sources: [NHS, WITHDRAWAL_REVIEW],
    body: `
After three days your airways are beginning to relax. Breathing may feel easier, and you may have
a little more energy.

Withdrawal also tends to peak during this first week. So you can be recovering and feel
short-tempered, foggy or low on the same day. One doesn't cancel the other.

## For now

Ask less of yourself this week where you can. A short walk, even a gentle one, can quieten a
craving for a while.
`,
  },
  "2w": {
    sources: [NHS, WHO, WITHDRAWAL_REVIEW],
    body: `
Somewhere between two and twelve weeks, circulation improves and the lungs begin to work better.
Nothing switches on today. You have reached the start of a slow, steady change.

Withdrawal usually lasts two to four weeks, so its peak is likely to be behind you.

## For now

Choose some stairs or a hill that you often climb, and notice how it feels. Try it again in a month.
`,
  },
  "1mo": {
    sources: [WHO, ACS],
    body: `
From about a month on, coughing and breathlessness begin to ease. The cilia, tiny hairs that sweep
your airways clean, are recovering. This goes on for up to a year.

Some people cough for a while after they stop. If a cough worries you or stays, ask a doctor. For
chest pain or difficulty breathing, call an ambulance.

## For now

Look at what you have saved this month, and spend a little of it on something you will enjoy.
`,
  },
  "3mo": {
    sources: [WHO, NHS],
    body: `
By three months, circulation and lung function have often improved. Over the next six, coughing
and wheezing tend to ease further.

A change this gradual is easy to miss from the inside. It shows in small things, such as talking
while you walk uphill.

## For now

Think back to your first week. Name one moment that was hard then and is ordinary now.
`,
  },
  "9mo": {
    sources: [NHS, LUNG_ASSOCIATION],
    body: `
Many people cough and wheeze less by now. Between three and nine months, lung function can rise by
as much as a tenth.

An occasional craving can still turn up after months, often somewhere you haven't been since you
stopped. It says nothing about how far you have come.

## For now

Is a holiday or a celebration coming that you haven't yet had without smoking? Give it an if-then
plan before it arrives.
`,
  },
  "1y": {
    sources: [NHS, WHO, CDC, ACS],
    body: `
After a year, your risk of a heart attack is falling steeply. The NHS and WHO put the risk to your
heart at about half that of someone who still smokes. US bodies are more cautious, and place the
steep fall between one and two years, with more to come after that.

You have now been through every season without smoking.

## For now

Mark the day. If you feel like it, tell someone in the community what helped in your first week.
`,
  },
};
