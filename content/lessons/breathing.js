export const breathing = {
  id: "lesson-19",
  title: "Four, seven, eight",
  body: `
Read this one sitting down, if you can, because we are going to try it as we go.

First, change nothing. Just notice that you are breathing, and where you feel it most. It may be at
the nostrils, in the chest, or lower down against your waistband.

Now let one breath out slowly, through your lips, for a little longer than you normally would. Wait
for the next to arrive by itself.

That is already most of it. The pattern used in Crisis support only adds a count.

> In, gently, for four.
>
> Hold, without straining, for seven.
>
> Out, slowly, for eight.

Before you try, a few cautions. Don't do it while driving. Skip the hold if you are pregnant or have
a heart or lung condition. If you feel dizzy, breathe normally. Four rounds are enough.

Go ahead and do one now.

If you ran out of air by five on the way out, that is usual at first. Let it go more thinly, as
though you were making a candle flame lean without putting it out. If the hold felt tight, you may
have filled up too far. Take in less, or count faster. The numbers are there to serve you.

Try one more, and this time let your shoulders go down with the breath.

What can you expect from it? In laboratory studies with people who smoked, controlled breathing
eased craving. In one trial the effect came straight away, and was not there a day later. We know of
no trial of this particular count for stopping, and there is no magic in these three numbers. Think
of it as an umbrella: it does nothing about the climate, and it is very welcome while it is raining.

It has some plain, practical virtues as well. Counting takes up the part of your mind that would
otherwise be bargaining. The long, deliberate breath is a movement you may be missing. And four
rounds last about seventy-six seconds, so that when you finish you are a good way into the three
minutes or so in which the strongest part of a craving often passes. It is also discreet. You can do
it at your desk, on the bus, or across the table from a relative.

Some people find that attending to their breath makes them more anxious. If you are one, leave it.
Press your feet into the floor, and slowly name five things you can see. You can always skip the
breathing step.

## One small thing

Do four rounds today at a moment when you feel fine. Something you have rehearsed in the calm is
much easier to find in a gale.
`,
};
