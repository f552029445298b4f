export const sleep = {
  id: "lesson-08",
  title: "For a wakeful night",
  body: `
Perhaps you are reading this in daylight. Perhaps it is ten past three, the house is silent, and you
have turned the pillow over so often that it has no cool side left.

Either way, start here: poor sleep is a recognised part of withdrawal. In people who stop smoking it
follows the same course as the rest, at its worst in the first week and usually settling within two
to four. Dreaming more than usual can be part of it too. If you dream that you have slipped and wake
up feeling guilty, enjoy the moment when you realise that you haven't. A dream is not a decision.

The hard thing about sleep is that effort doesn't bring it. You can only arrange the conditions and
let it come when it will. So for tonight, give yourself an easier job. You are resting. You are warm
and lying down, and nothing is required of you. Turn the clock away, since counting the hours that
remain has never added to them.

If lying there has turned into a struggle, get up for a while. Keep the light low, sit somewhere
comfortable, and read something mildly dull. Stay away from the spot where you used to go at this
hour, whether that was the back step or the kitchen window. Go back to bed when your eyes are heavy.

Be wary of any conclusion you reach in the dark. At three in the morning every problem looks
permanent, and the case for giving in can seem very well argued. Have a standing rule that nothing
gets decided until after breakfast.

In the daytime, there are three things worth checking.

**What is by the bed.** If you used to keep anything within reach, see that it has gone, and put a
glass of water in its place.

**Caffeine.** If you have stopped smoking, it now stays with you longer than it did. The afternoon
cup is the first to look at.

**A patch, if you wear one.** Worn overnight, it can cause vivid dreams or keep you awake. Taking it
off at bedtime may mean stronger cravings in the morning, so ask a pharmacist which suits you
better.

After a short night, expect to be a little thinner-skinned, and plan a gentler day. If sleep is
still poor after a month, or you are too tired to be safe at work or on the road, talk to a doctor.

## One small thing

Before bed, prepare a place to go if you can't sleep: a chair, a blanket, a low lamp and something
to read. Then you won't have to think of it in the night.
`,
};
