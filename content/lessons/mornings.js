export const mornings = {
  id: "lesson-17",
  title: "The first half hour",
  body: `
One of the questions you answered at the very start was how soon after waking you first reach for
nicotine. Researchers ask it because, in people who smoke, it is one of the most telling signs of
how firm a hold the habit has. If your answer was "within minutes", mornings may be your steepest
stretch, and that is worth mentioning to a pharmacist, who can suggest what might help.

It also means that the start of your day was built around something that is being taken out. You are
half awake, and you are running on routine. This is no time for inner strength. What you want is a
different routine, laid out so plainly that you could follow it with one eye open.

Here is one to alter as you please.

## The night before

Mornings are won in the evening. Put a glass of water by the bed. Lay out your clothes. Decide on
breakfast. If picking up your phone and reaching for nicotine used to be a single movement, charge
the phone on the other side of the room.

## Minute one

Feet on the floor. Lying there thinking about what you aren't going to have is the hardest possible
way to begin. Drink the water and open the curtains.

## Minute three

Go straight to the bathroom. Brush your teeth and get in the shower, even if you have always done
those things last. The point is to change the order, so that the old first step never gets its cue.
A shower also has the merit of being a place where the habit probably never followed you.

## Minute fifteen

Eat something, sitting in a different place from usual. Put on the radio or a podcast, so that your
mind has somebody else's voice to follow.

## Minute twenty

Make your commitment for the day. Look ahead for the one moment that is most likely to be hard, and
remind yourself what you will do when it comes.

## Minute thirty

Leave, or begin. If the journey to work had its own habit, alter that too: another platform, another
road, something in the car to chew.

Your morning may have children in it, or start at four in the afternoon after a night shift. The
details don't matter. What matters is that each step leads to the next with no gap to stand about
in.

And if you wake with a strong craving, you don't have to wait for it to go before you get up. Put
your feet on the floor, begin the routine, and let it come along.

## One small thing

Write tomorrow's first three actions on a scrap of paper, in order, and leave it where your hand
goes when you wake.
`,
};
