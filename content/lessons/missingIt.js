export const missingIt = {
  id: "lesson-26",
  title: "Missing it",
  body: `
There is something that people are shy of saying, in the middle of all the congratulations. They
miss it. They don't mean a craving, which is sharp and soon over. They mean something quieter, more
like the feeling of passing a house where they used to live.

It would be strange if you felt nothing. This thing may have been with you longer than your job or
your partner. It was there outside the party where you knew nobody, and in the hospital car park. It
marked the end of every piece of work. It was never busy when you needed it. Perhaps it was part of
how you saw yourself, too: a bit of a rebel, or the one who could always be found on the fire
escape, having the interesting conversation.

You don't have to pretend that you hated every moment. If you tell yourself that there was nothing
good in it, some part of you will know better, and will go on quietly making the case for the
defence. It is safer to tell the whole truth. You liked some of it, and you are leaving anyway.
People leave towns, jobs and love affairs on just those terms, and are sad, and are right.

But do make it the whole truth. Memory is a flattering editor. It keeps the one on the balcony, on
holiday, at sunset, and throws away the thousands that you hardly noticed. It loses the ones in the
rain and the ones when you were ill. It leaves out the searching of pockets, the late trip to the
shop, the sums about whether there was enough to last until morning, and the times you were with
someone you love and were waiting for a chance to slip away. When the balcony comes to mind, let it,
and then ask to see the rest of the film.

And look again at the balcony. There was warm air, and a view, and nothing to do until dinner. There
may have been someone beside you. How much of that happiness was really coming from the thing in
your hand? It was present at many of your best moments, in the way that a guest can get into all the
wedding photographs. The evenings themselves are still available.

So is the person. Whatever you liked about yourself on the fire escape, the humour, the
independence, the taste for stepping out of the noise, you brought it there with you.

When the wistfulness comes, you don't need to fix it or to take it as an instruction. "I miss it
today" can be a complete thought, with no "so" after it.

## One small thing

Write three lines of farewell: one for what it gave you, one for what it took, and one to say
goodbye. Keep them or tear them up, as you like.
`,
};
