export const earlierAttempts = {
  id: "lesson-25",
  title: "What last time taught you",
  body: `
If you have stopped before and started again, you may carry those attempts around like a bad credit
record. Three times, five times, every January. It can seem like mounting evidence about the kind of
person you are.

Researchers who study smoking see it differently, because they know how usual it is. Their estimates
of how many attempts people make vary widely, but they agree that it commonly takes a good many.
Which means that the world is full of contented people who stopped years ago, and who once had a
record just like yours. On the morning of the attempt that lasted, they had no way of telling it
from the others.

Your earlier attempts are also the only research ever done on you in particular. It would be a pity
not to read the results. So take the longest one, and go through it as an engineer would, with
interest and without blame. If this is your first time, use any other change you have tried to make,
or the longest you have ever had to go without.

1. **How long did it last?** Whether it was two days or two years, you know for a fact that you can
   do that much. Count the mornings and the meals that it included.
2. **What was helping?** People skip this question in their hurry to get to the ending. Perhaps you
   had a patch, a friend doing it with you, or a daily swim. Are you using that now? If not, could
   you?
3. **What had changed by the end?** Often the supports were put away first, because things were
   going well. The medicine was dropped, the walks tailed off, and nobody was asking any more.
4. **Where exactly was the first one?** Recall the place, the company and the mood. How did it come
   to be in your hand?
5. **What did you tell yourself?** Get the wording if you can. You are likely to hear it again.
6. **What happened between the first and the second?** There may have been hours or days in which it
   could have gone either way. What would have helped just then?

Now look at your answers. You started with something like "I never stick at anything," which is a
verdict, and no use to anyone. With luck you now have something like "I do well until I'm away from
home and feeling confident." That is a specific problem, and specific problems can be planned for.

It may be that what ended it was a real blow, a death or a break-up, and you got through in the only
way you then knew. You can be gentle with that person, and still choose who you would ring if it
happened now.

## One small thing

Finish these two sentences in writing: "Last time, what helped was…" and "This time, what I'll do
differently is…"
`,
};
