export const alcohol = {
  id: "lesson-10",
  title: "An evening out",
  body: `
It is Friday, about half past nine. The week went well and you are rather proud of yourself. You are
two drinks in, among people you like, and somebody pushes back their chair and says, "Coming
outside?"

Nothing is wrong, and that is what makes this moment tricky. Most of us prepare for the bad days.
But in a study of heavy drinkers who were stopping smoking, many first slips happened while
drinking, and mostly in company and in a good mood. Even moderate drinking made a slip more likely
than on a dry day, and heavier drinking more likely still.

The person at that table is relaxed, generous and inclined to think that it will all be fine. They
are lovely company, and you should not leave any decisions to them. So wind the evening back.

**Three days before.** The simplest choice is to leave alcohol alone for the first few weeks. You
could suggest breakfast, a film or a walk instead, or go along and drink something else. Missing one
night is allowed as well. There will be other Fridays.

**Six o'clock.** If you are going to drink, choose the number now, and choose when you will leave.
Eat something. Send a message to one person who will be there: "I've stopped. If I ask you for some
tonight, please say no, however good my reasons are."

**Eight o'clock.** Take a seat well away from the door. Order something other than your usual, since
your usual has an old partner that it will ask after. Make every second glass a soft one.

**Half past nine.** The chair goes back. This time you knew that it would. You say, "I'll mind the
table," and turn to whoever is left. For a few minutes you feel the tug of the group outside, and
the conversation you might be missing. Then they come back in, cold, and it turns out that you
missed very little.

**Eleven o'clock.** If you catch yourself working out who might spare you some, take it as your
signal to go home. Leaving while you are still enjoying yourself is no bad way to end a night.

Drinking at home deserves the same forethought, with a different chair and a different glass. And if
you drink heavily or every day, or cutting down sounds harder than you would like, speak to a doctor
before you change it. If you don't drink at all, keep the timetable for any celebration. Good moods
need plans too.

## One small thing

Find the next occasion in your diary where there will be drink or a party mood. Decide now what your
first order will be, and who you will tell.
`,
};
