export const stress = {
  id: "lesson-11",
  title: "When it all gets too much",
  body: `
"But it really does calm me down."

Let's take that seriously, because you aren't imagining it. Think about what actually happened, all
those times when the pressure rose and you reached for nicotine.

You stopped what you were doing. Quite often you left the room, and with it the person or the screen
that was the trouble. You gave your hands something simple to do. You drew a long breath and let it
out slowly, a dozen times over. You looked at the middle distance. For a few minutes, nobody could
ask you for anything.

That is an excellent way to handle stress, and nicotine took the credit for all of it.

There was one more ingredient. Anxiety, impatience and restlessness are among the signs of
withdrawal. So if it had been a while since the last time, some of the tension you felt may have
been the wish for nicotine itself, and some of the relief was only that wish going quiet. The
deadline was still there when you came back.

In the first weeks you may well feel more on edge. Further on, the picture is encouraging. A large
review found that people who had stopped smoking for six weeks or more reported somewhat less stress
than those who carried on. It can't prove that stopping was the cause, but it gives no support to
the fear that you will be tense for good.

The mistake to avoid is giving up the whole package. If you drop the nicotine and also the pause,
the exit and the breath, you will be sitting at your desk through every hard moment with no way to
come up for air. Keep everything except the one ingredient:

- **Leave.** "Give me five minutes" is a complete explanation. Go somewhere other than the old spot.
- **Breathe out.** Slowly, as though cooling soup. Do it several times.
- **Look far away.** Find a roof, a tree or a cloud.
- **Say what it is.** "I'm worried I'll get this wrong" is easier to deal with than a nameless roar.
- **Choose the next step.** Just one, small enough to begin when you go back in.

Some stress is too big for a pause. Debt, caring for someone, or a job that asks too much won't be
breathed away, and it would be glib to say otherwise. Those call for practical help and other
people. You deserve that help in its own right, and asking for it is part of stopping too.

## One small thing

Choose your new place to go for five minutes: a window, a stairwell, a bench. Visit it once today
while you are calm, so that your feet know the way.
`,
};
