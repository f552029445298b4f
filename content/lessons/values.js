export const values = {
  id: "lesson-09",
  title: "What it is for",
  body: `
Stopping is an odd sort of goal. It is made entirely of not doing something, and a stone could do it
perfectly. On a hard day, an absence is not much to hold on to.

So this lesson is mostly questions. Take them slowly. The first answer that comes is often the one
you think you ought to give, and the true one is a little way behind it.

_Why do you want to stop?_

Suppose you said, "For my health." That is a good reason, but it is everybody's, and it could be
printed on a leaflet. Go down a step.

_What would that let you do?_

Perhaps, "Be around, and have some energy." Go down another.

_Around for whom? Energy for what?_

Now it might be, "I want to be the one who takes my niece camping." That belongs to you alone. It
has a face in it, and a smell of wet grass. You will know you have gone far enough when the answer
is specific and you feel it a little in your chest.

The same steps work from any starting point. "Money" might lead to not dreading the last week of the
month. "I'm sick of it" might lead to sitting through a whole film, a whole flight or a whole
conversation without part of your mind waiting by the exit.

_What kind of person is in that picture?_

Try to find a word or two. Present, perhaps. Free. Dependable. Honest, with nothing to hide in a
coat pocket.

Words like these are what counsellors call values. A goal lies in the future, and you have either
reached it or you haven't. A value is more like a compass bearing: you can follow it this afternoon,
from wherever you happen to be standing, and if you wander off it, it is still there to be picked up
again.

This changes what a craving is. Without a reason, it is three bad minutes to be got through for
nothing. With one, those minutes are a thing you are doing on behalf of someone or something you
love. They may be just as uncomfortable. But people put up with discomfort willingly all the time,
on night feeds and long climbs and in hospital waiting rooms, when they know what it is for.

_What could you do today that this person would do?_

It needn't have anything to do with nicotine. Ring the niece. You don't have to wait until you have
finished stopping before you start on the life it was for.

## One small thing

Add your most specific answer to your reasons, in Plan under Journey. Use your own words, with a
name in them if there is one. It will be there for you in Crisis support.
`,
};
