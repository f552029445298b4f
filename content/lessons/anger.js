export const anger = {
  id: "lesson-24",
  title: "A short fuse",
  body: `
Somebody has put a wet spoon in the sugar. They have done it before, and you have always thought it
a minor flaw in an otherwise decent person. Today you see that it is an outrage, and you hear
yourself saying so, at length.

Ten minutes later comes the second feeling, which is shame. And close behind it comes a thought that
looks almost noble: _I'm horrible like this. It isn't fair on them. For everyone's sake, I should go
back._

Look carefully at that thought. It is a craving dressed up as consideration for others. If you asked
the people concerned whether they would put up with a few prickly weeks to see you free of this, you
can probably guess what they would say.

Anger and impatience are among the best-known signs of withdrawal. In studies of people who stop
smoking, they peak in the first week and fade over two to four. This is not your true character
coming out. All the same, the people near you have feelings, and "it's the withdrawal" is an
explanation that wears thin. You can't help the flash, but you have some say in what happens next.

## Before

Warn them, at a peaceful moment. "I may be snappy for a few weeks. It isn't you. If I walk out of
the room, I'm cooling off and I'll be back." Children can understand this too, and it is kind to
tell them, as they tend to assume that they are the cause.

Look after the dull things as well. A fuse is shorter when you are hungry, tired or late.

## During

Learn your earliest signal. It might be heat in the face, a set jaw, or the words "always" and
"never" turning up in your head. When you notice it, close your mouth and move your feet. Run cold
water over your wrists, or walk to the corner. If it is a message that you are itching to send,
write it and leave it unsent for an hour.

If the grievance is real, it will still be real tomorrow, and you will put it better. If you ever
fear that you might hurt someone, leave the room and ring a crisis line.

## After

You won't catch it every time. When you don't, mend it quickly and simply. "I snapped, and you
didn't deserve it. I'm sorry." Leave off the "but", and leave out the spoon. Then let it be over,
without an evening of punishing yourself. People who live together don't need each other to be
perfect. They need to know that you will come back and put it right.

## One small thing

Agree on a word or a signal with someone you see every day, meaning "I need five minutes, and it
isn't about you."
`,
};
