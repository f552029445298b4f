export const vaping = {
  id: "lesson-18",
  title: "A habit with no edges",
  body: `
A cigarette ends. A vape doesn't, and much of what is particular about stopping follows from that.
If vaping was never your thing, read this for any habit that has seeped into the whole day.

Because it needs no lighter and no trip outside, a vape can go wherever you go: the desk, the sofa,
the bathroom, under the pillow. Ask someone when they use it and they may truthfully say, "I don't
know. Always?" So the usual advice, to spot your triggers, can seem to miss the point. The trigger
is having a hand.

Look more closely, though, and there is a pattern. The reach tends to come in the seams of the day:
while a page loads, between two tasks, on unlocking your phone, just before saying something
difficult. After you stop, you will catch your hand patting a pocket or searching the sofa by
itself. That isn't always a craving. Sometimes it is only a movement, and it can be satisfied with
another one.

So work out which part you miss, and replace that part.

- **Something to hold.** A pen, a smooth stone or a ring to turn, kept in the very same pocket.
- **Something to draw on.** A bottle of cold water with a straw.
- **The flavour.** Mints, gum or sharp fruit.
- **The tiny pause.** One slow breath out, before the next thing.

Then give the day some edges. Clear out every device, including the nearly empty one in the coat and
the spare in the car, along with the pods and chargers. If your quit date is still ahead, begin by
keeping it in one room, so that each use becomes something you notice.

Take care with leftover liquid. Even a little is dangerous to a child, and it passes through skin.
Keep it closed and out of reach until you can hand it in. If any is swallowed, ring a poison centre
or your emergency number at once. After a spill on skin, wash with soap and cool water, then ring.

You may meet people who wonder why you are bothering. Vapes burn no tobacco, and deliver fewer
harmful substances than cigarettes do. They are also probably worse for you than not vaping, and
long studies are still lacking. Wanting your attention back is reason enough. If you took up vaping
to get away from smoking, that was a real achievement, so guard it: should you feel drawn towards
cigarettes, talk to a pharmacist or quit line straight away.

Research on stopping vaping is young. There is early evidence for varenicline, and for text-message
programmes among young people.

## One small thing

Choose an object that feels good in the hand, and put it exactly where your hand goes looking.
`,
};
