export const friends = {
  id: "lesson-14",
  title: "The people around you",
  body: `
When you stop, the people in your life have to adjust as well, and most of them have no idea what
you would like them to do. Left to guess, they tend to fall into a few familiar parts. You may
recognise some.

## The inspector

They love you, they have wanted this for years, and they ask how it's going every forty minutes.
They may sniff your coat. Each enquiry reminds you of the thing you had just managed to forget.

An inspector is worried and needs a job. Give them a better one: "It helps most if you don't ask.
I'll tell you on Sundays. What I'd really like is company on a walk after dinner."

## The old companion

This is the one you always went outside with. Some of your best conversations happened there. Now
they seem a bit cool, or keep offering, or tell you that you were more fun before.

It is rarely sabotage. More often they miss you, or they hear your decision as a remark about
theirs. Answer the real worry: "I'm not trying to convert you, and I still want our chats. Can we
have them over lunch? And please don't offer, even if I ask."

## The housemate who hasn't stopped

This is the hardest, because their supply lives where you do. You can't decide for them, and
pressing them will probably cost you an ally. Ask for practical things instead: "Could you keep it
in your bag and not on the table? Could the car and the bedroom be clear?" Then thank them when they
remember.

## The sceptic

"Again?" they say, with an eyebrow. It stings because part of you wonders the same. You don't owe
them an argument, or even the news. "Yes, again" will do. Let them find out in six months.

## The steady one

They don't fuss and they don't lecture. If you told them you had slipped, they would put the kettle
on. This may not be the person closest to you. It could be a cousin, a colleague, or someone who
stopped years ago and remembers.

This is the one to recruit. Be exact about what you want, since people like being asked for
something they can actually do: "If I send you the word 'wave', just talk to me about anything for
five minutes."

If nobody comes to mind, you are not the only one. The community here is made up of people in the
middle of the same thing, and you can write there without giving your name.

## One small thing

Send one message to one person. Tell them that you are stopping, and name a single thing that they
could do, or leave off doing, to help.
`,
};
