export const boredom = {
  id: "lesson-22",
  title: "Nothing to do",
  body: `
The kettle takes three minutes. The train is due in seven. Your friend has gone to find the toilets,
the file is uploading, the pasta isn't done. A day is full of these little gaps, and you may not
have met one in years, because you had something that fitted them all exactly.

Now here they are, and they are surprisingly long.

Restlessness is part of withdrawal, and in people who stop smoking it eases over a few weeks. But
some of this is simply time, handed back to you in pieces too small to spend. It helps to see that
the gaps aren't all alike.

Some are **waits**. You are stuck somewhere until something happens. These want a pastime that fits
in a pocket and can be dropped at once: a crossword, a few words of a language, a book of short
chapters. Scrolling will do at a pinch, unless it always went together with nicotine, in which case
it will keep asking where its friend is.

Some are **borders**. One task has ended and the next hasn't begun, and you used to mark the line
between them. Without a marker the day becomes one long smear. Borders want a small physical act.
Stand up and stretch, wash your hands, open a window, or cross the thing off a list with a real pen.

Some are **breaks**, and these matter most. For a lot of people, nicotine was the only reason they
ever left their post. When they stop, they work straight through, and by mid-afternoon they are
desperate and think it is all craving. Part of it is the ordinary need for a rest. You were entitled
to those minutes before and you are entitled to them now. Take them at the same times, somewhere
new, and with company if company was the point.

And some are **the long empty stretches**, a wet Sunday or an evening alone. No pocket trick will
fill those. They want something with a bit of grip, preferably involving your hands: bread, a
bicycle chain, a jigsaw, a guitar. Choose it beforehand and leave it out where you can see it,
because boredom is very bad at thinking of things.

There is one more possibility, which is to leave a gap empty now and then. Stand at the bus stop and
just be somebody at a bus stop. Look at the upper floors of the buildings, where nobody ever looks.
It will itch for a minute. Then, sometimes, it turns into something that feels remarkably like
having enough time.

## One small thing

Take one proper five-minute break today with nothing to achieve in it. Put it in your diary if that
is what it takes.
`,
};
