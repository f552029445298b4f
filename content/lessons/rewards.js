export const rewards = {
  id: "lesson-27",
  title: "Something to look forward to",
  body: `
Here is a piece of bad management. Take a worker who is used to a small bonus many times a day.
Cancel all of it. Give them a difficult new project on top of their usual duties. When they ask what
they will get in return, say that they may notice some benefits in later life.

You would not expect that worker to stay. Yet it is more or less the deal that people offer
themselves when they stop, and they are then surprised to find a mutinous voice asking, "Is this it?
Don't I get anything?"

The voice has a point. Whatever else nicotine was, it was how you said "well done" and "poor you"
and "nearly there" to yourself. Those things still need saying. If you don't find another way, then
sooner or later you will feel that you deserve a treat, and only one will come to mind.

So put yourself back on the payroll, at three rates.

## Daily

Small, soon and mostly free. A chapter in the bath. The good coffee. Ten minutes in the sun with
your phone indoors. An episode of something that nobody else in the house likes. What makes it a
reward is partly that you say so: "This is for today." The same bath, taken absent-mindedly, is only
a wash.

## Weekly

This is where the money comes in. The Today screen estimates what you haven't spent, but money that
is merely not spent has a way of dissolving into groceries. If you can, move it somewhere that you
can see it, a separate pot or an actual jar. Then spend some on a thing you would normally think
slightly unjustified, like flowers, a takeaway or the cinema on a weekday.

If things are tight and it has to go on bills, notice that properly. "This paid for the electricity"
is a fine thing to be able to say.

## Further off

Choose one larger thing, and make it particular. "Savings" won't come to your aid on a wet
Wednesday. A green bicycle might, or two nights by the sea in May. You can set it as your savings
goal under Journey, and watch the date draw nearer.

There are two rules. The first is that a reward has to be something you really like, as opposed to
something you think would be good for you. A vegetable steamer doesn't count, unless you have been
longing for one. The second is that wages are never clawed back. If you slip, the days that you did
are still days that you did, and a hard week is when you most need something kind in it.

## One small thing

Decide on tonight's reward now, so that you have the rest of the day to look forward to it. When you
have it, tell yourself what it is for.
`,
};
