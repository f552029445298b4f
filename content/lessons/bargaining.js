export const bargaining = {
  id: "lesson-16",
  title: "The salesman",
  body: `
Somewhere in your head lives a salesman with one product. He has had your custom for a long time,
and he is not going to let the account go without a few calls.

He isn't wicked, and he isn't a sign that you secretly want to go back. He is just what a
well-practised habit sounds like when it is put into words. He does know you very well, and he
speaks in your own voice, which is why he is easy to mistake for your considered opinion.

But he has only a handful of pitches.

**The free sample.** _"Just one."_ Ask yourself whether one was ever what you wanted. What he has on
his books is a subscription.

**The loyalty reward.** _"You've done so well, you've earned it."_ You have earned something. It is
curious that he only ever suggests the one prize.

**The sympathy call.** _"After the day you've had, nobody would blame you."_ True, nobody would. And
afterwards you would have had the same day.

**The rescheduling.** _"This is a bad time. Stop properly next month."_ He said that last month.

**The product test.** _"Have one to prove that you're over it."_ This one tends to come later, when
things are going well, and is perhaps his finest work.

Notice that good days and bad days both turn out to be reasons to buy. When every road leads to the
same conclusion, the conclusion came first.

It is satisfying to see through him, but you don't need to win the argument. In fact arguing is what
he hopes for. As any doorstep seller knows, a customer who is still explaining why not is a customer
who hasn't shut the door. Nor can you make him stay away by force. Trying hard not to think a
thought is one more way of thinking it.

What you can do is recognise the pitch and decline the conversation. Try putting a few words in
front of it. "One wouldn't hurt" becomes "I'm having the thought that one wouldn't hurt." Say both,
and feel the small step backwards that the second allows. From there it is a sentence passing
through your mind, and you can have a sentence in your mind without doing what it says.

Then be polite and brief. "Ah, the free sample. Not today, thanks." Go back to what you were doing,
and let him talk on the step for as long as he likes.

## One small thing

Write down the pitch that works best on you, in the exact words it uses, and give it a name. The
next time you hear it, greet it by that name.
`,
};
