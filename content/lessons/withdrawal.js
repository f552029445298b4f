export const withdrawal = {
  id: "lesson-02",
  title: "The shape of withdrawal",
  body: `
A hill is easier to climb when you know roughly where the top is. Withdrawal has been studied
closely in people who stop smoking, and it has a shape: it rises quickly, peaks within the first
week, and fades over two to four weeks. Less is known about stopping other products, so treat that
as a sketch map and expect your own path to differ a little.

## What you might notice

The common signs are these:

- feeling angry or impatient
- anxiety, or a low mood
- finding it hard to concentrate
- restlessness
- sleeping badly

Some people also get constipation, a cough, dizziness, mouth ulcers or more dreams than usual. You
may have several of these or hardly any. Neither says anything about how well you are doing.

## Why it is easy to misread

Withdrawal doesn't arrive with a label on. It feels as though your colleague really is unbearable,
the email really is impossible, and you really are a person who can't think without nicotine. From
there it is a short step to "so this is what life is like now".

That is the thought to watch for. You would not judge a new home by the day you moved in, with the
boxes in the hall and no idea where the kettle is. The first weeks are moving day. They tell you
very little about what living there will be like.

It can help to add three words to whatever you are feeling: "for the moment". I can't concentrate,
for the moment. Everything annoys me, for the moment.

## How to treat yourself meanwhile

Much as you would with a heavy cold. Lower the bar wherever you can. Do demanding work in short
stretches, and write things down instead of trusting your memory. Eat proper meals. Put off any
difficult conversation that will keep. If you get to the end of a day having done nothing impressive
except stay stopped, that was a good day's work.

You don't have to go through it unaided, either. A pharmacist or doctor can tell you about
treatments, and is also the person to see if something is severe, worries you or isn't easing after
a month.

## What is not withdrawal

Never put chest pain, difficulty breathing, fainting, a seizure or signs of a stroke down to
stopping. Call your emergency number. Do the same if you feel you might end your life.

## One small thing

Look at the next seven days and find one demand that you could move, shrink or hand to someone else.
Do that now, while you are thinking of it.
`,
};
