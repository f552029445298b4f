export const urges = {
  id: "lesson-04",
  title: "Riding the wave",
  body: `
When a craving comes, there seem to be two choices: give in, or fight. There is a third, which is to
let it be there and watch what it does.

What it does is change. A craving gathers, rises, and falls away again, whether or not you feed it.
The strongest part often passes in about three minutes. Longer is normal too. If you have always
answered the urge on its way up, you may never have seen the other side of the wave.

Here is how to stay and see it.

1. **Name it.** Say to yourself, "Here is a craving." That is a little different from "I need one."
   The first is a weather report and the second is an order.
2. **Find it.** Where is it, physically? It might be in your throat, chest, jaw, stomach or hands.
   Choose the place where it is strongest.
3. **Describe it.** Is it tight or hollow? Warm or cool? Steady or pulsing? Does it have edges? Be
   as exact as you would be with a doctor.
4. **Make room.** Let your shoulders drop and breathe as you normally do. You aren't trying to shift
   the feeling, only to stop bracing against it.
5. **Look again.** After a few breaths, see whether it has moved, grown or thinned. If your mind has
   wandered off into argument, bring it back to the body.

Then carry on with whatever you were doing, even if some of the feeling is still there. It can come
along.

It would be natural to judge this by whether the craving goes away. But in one trial, students who
smoked were taught to observe their urges like this, and something more interesting happened. They
felt their urges just as strongly. Over the next week they smoked less anyway. The feeling was still
there, and had less say in what they did.

So if you try this and think, "It didn't work, I still wanted one," look at what actually took
place. You wanted one, and you sat there, and time went by. That is the whole skill.

Some waves will be too big to watch calmly, especially at first. For those there is Crisis support
on the Today screen, which will take you through the minutes step by step. Practise on the small
ones, as you would if you were learning in the sea.

## One small thing

When the next mild urge comes, give it a number out of ten. Follow the five steps for three minutes,
then give it a number again. Whatever you find, you have watched one through.
`,
};
