export const hookah = {
  id: "lesson-23",
  title: "A place in the circle",
  body: `
Hookah is seldom just hookah. It is the café with the low seats, or an uncle's courtyard. It is
someone fussing over the coals, a smell of apple and mint, and talk that goes on for hours because
nobody can hurry. When the hose comes round to you, it means that you belong.

So stopping can feel like turning down the people, and that is the real difficulty. Anyone whose
habit has been mostly a social one will recognise it.

It is made harder by how gentle the thing seems. The smoke is cool and sweet, and perhaps you only
have it at weekends. But it is still smoke. It carries nicotine, tar and carbon monoxide, water or
no water, and a session lasts about an hour. You may have heard that a session equals some number of
cigarettes. No single number is right, because it depends on what is being measured. It is enough to
know that it counts, that people do come to depend on it, and that the World Health Organization's
guidance on help with stopping includes it.

One thing is worth knowing for your friends' sake as well. Headache, dizziness, nausea or confusion
around a pipe can be signs of carbon monoxide poisoning. Stop, go outside and get medical advice. If
someone faints, or has chest pain or trouble breathing, call an ambulance.

Now, the circle. If you didn't use it daily, you may have easy weekdays and then meet the whole
craving at once on Saturday night. Don't let the quiet days persuade you that no plan is needed.

For the first few weeks it is simplest to see the same people somewhere else. Be the one who
suggests it, so that you are inviting and not refusing: a meal, a match, a late dessert, cards at
yours. Look for things that have what the pipe had, which is slowness and something shared in the
middle of the table.

When you do sit with them again, choose the open air, and say it once, early, before the coals are
lit. "I've stopped, so pass it by me. I'm here for the company." Said at the start, it is a piece of
news. Said with the hose already in your hand, it is a negotiation.

Where refusing a host feels rude, accept something else with enthusiasm. Hospitality wants to give
you something, and is usually content with tea. Better still, take charge of the pot. The one who
pours has busy hands, something to offer, and as good a place in the circle as anyone.

## One small thing

Think of the people you most often shared the habit with. Send them an invitation to something slow
and sociable that doesn't involve it.
`,
};
