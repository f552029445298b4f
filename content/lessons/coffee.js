export const coffee = {
  id: "lesson-07",
  title: "Coffee, on its own",
  body: `
For some people the cup and the nicotine have been together so long that they seem like a single
thing. Take one away and the other looks bereaved. If that is you, two separate matters are worth
untangling. If you drink tea, cola or energy drinks instead, read on with those in mind.

## The chemistry

This part applies only if you are stopping something that burns, such as cigarettes or hookah.

Substances in smoke make the liver clear caffeine faster. When the smoke stops, the same drink goes
further. In one study, people who stopped smoking and carried on with caffeine had about twice as
much of it in their bodies three weeks later.

Too much caffeine feels a lot like withdrawal. So you can be jittery and wide awake at midnight, and
put it all down to stopping, when some of it is simply the coffee. About half your usual amount is a
sensible place to start. That could mean smaller cups, or making every second one decaffeinated.

There is no need to give it up. In the same research, people who dropped caffeine altogether were
more tired, and no more likely to stay stopped.

The effect comes from smoke and not from nicotine. If you only vape, it gives you no reason to
change how much you drink.

## The choreography

This part applies to everyone.

Think through how the first cup usually goes. There is a particular mug, a particular door or chair,
one hand for the drink and the other for something else. Each step cues the next, like a dance you
know too well to think about. If you perform the whole routine and leave out only the last move, you
will feel the gap as sharply as it can be felt.

So change the dance. Use a different mug. Sit where you never used to sit. Hold the cup in the hand
that would otherwise be empty, or wrap both hands round it. Have it with breakfast instead of
before. Try it made another way, so that even the taste says that this is a new occasion. If you buy
it on the way to work, drink it inside the café.

None of this has to be permanent. You are giving the drink a chance to be met on its own, enough
times for that to become ordinary. You may find that you like it more when it has your full
attention.

## One small thing

Set out a different cup for tomorrow, and put it in the place where you intend to drink from it.
`,
};
