export const weight = {
  id: "lesson-20",
  title: "Food and the scales",
  body: `
Some people hardly think about this, and for others it is the private reason that they put off
stopping for years. If you are in the second group, it isn't vanity, and you deserve a straight
answer. If talk of weight is hard for you, feel free to go directly to the last paragraph.

Here is the straight answer. Most people who stop smoking put on some weight. Across sixty-two
studies, the average was between four and five kilograms after a year, with most of it arriving in
the first three months and the pace slowing after that. The average hides a wide spread. Some gained
more, many gained less, and about one person in six ended the year lighter. Those figures come from
cigarettes, and we can't say how well they carry over to vaping or anything else.

For people who smoke, the benefit of stopping outweighs the gain. You are allowed to know that and
still mind.

What should you do about it? For the first weeks, probably not much. A strict diet on top of
withdrawal means saying no to two things at once, all day. One change at a time is plenty. Keep to
regular meals, and let the question of weight wait until you have more attention to spare.

In the meantime, it can be interesting to notice what a trip to the kitchen is really for.

Sometimes it is **hunger**. A plain piece of toast sounds good. In that case eat, sit down to do it,
and enjoy it.

Sometimes it is **the hands and mouth** wanting their old occupation. Then slow, fiddly things are
what you are after: a satsuma to peel, nuts in their shells, a carrot, a mug of something hot.

Sometimes it is **comfort**. Food is one honest source of that, and it is good to have a few others,
so that it doesn't have to do the whole job.

And sometimes it is that **the meal has no ending**. If nicotine was the full stop after dinner,
then without it the sentence runs on, into second helpings and a tour of the cupboards. What is
missing is a signal that eating is over, and nearly anything can become one if you do it every time.

If your weight troubles you enough that you think of going back, tell a doctor or a quit line
exactly that. Do the same if you have diabetes, or if eating has ever been a struggle. It is a
reasonable thing to want help with.

## One small thing

Choose a new full stop for your main meal, such as mint tea, brushing your teeth or a turn round the
block. Use it today, as soon as you put down your fork.
`,
};
