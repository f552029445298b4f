export const oneDay = {
  id: "lesson-01",
  title: "One day is the right size",
  body: `
Try saying "never again" and notice what happens. Some people feel a rush of resolve. Many feel
something closer to vertigo, as the mind runs ahead to every holiday, deadline and wedding still to
come, and asks how you will possibly manage them all.

You can't answer that from here, and you don't have to. Those days will arrive one at a time, and
the person who meets them will have had more practice than you have now. The only day you can do
anything about is this one.

That is why the ritual in Leeward is small. It has three parts.

**The commitment** is a decision made early, while things are quiet. If you leave the question open,
you have to answer it again at the bus stop, after lunch, and at six o'clock when you are tired. If
you settle it in the morning, then later you only have to remember what you decided. If your quit
date is still ahead, commit to one step towards it.

**The check-in** is two numbers, one for your mood and one for your cravings. There is no good
score. A day of low mood and loud cravings, honestly recorded, counts towards your streak exactly as
an easy day does. The streak measures turning up, so a slip doesn't end it. Over time the numbers
become something that memory can't give you: a fair record. On a hard evening it can seem that it
has always been this hard, and it helps to be able to look.

**The lesson** is one idea and one thing to try. Some will suit you and some won't. Keep what is
useful. Most of the research behind them was done with people who smoked cigarettes, because that is
where the studies are, and we will say so as we go. If you are leaving behind a vape, heated tobacco
or hookah, the skills are yours to use as well, and each has a lesson of its own.

You may be waiting to feel completely sure. It is possible to want to stop and to want to carry on,
both in the same minute. The second wish doesn't cancel the first, and you don't have to get rid of
it before you begin. You only have to choose which of them you will act on between now and bedtime.

Tomorrow you can choose again.

## One small thing

Pick something you do every morning without thinking, such as filling the kettle or opening the
curtains. Decide that this is the moment when you will make tomorrow's commitment.
`,
};
