export const mood = {
  id: "lesson-15",
  title: "Grey days",
  body: `
People expect cravings. What can take them by surprise is the flatness: a day when nothing is
exactly wrong, but the colour has been turned down, and the things that ought to be pleasant are
merely things. You have done something good for yourself, everyone says well done, and you feel like
sitting on the stairs.

Low mood is one of the ordinary signs of withdrawal. In people who stop smoking it tends to be
strongest in the first week and to lift within two to four. Beyond that, a review of about a hundred
studies found that those who had stopped for at least six weeks had, on average, a little less
depression and anxiety than those who continued. That is a link and not a proof, and an average is
not a promise. Still, if you have been afraid that nicotine was the only thing holding your spirits
up, the evidence leans the other way.

Meanwhile there is today to get through, and a low mood gives poor advice on the subject. It says to
cancel, stay in, and wait until you feel more like it. Follow that advice and the day empties out,
and an empty day gives you nothing to feel better about.

The way round is to let the doing come first. You go for the walk without wanting to. You ring your
friend while still feeling that you have nothing to say. You aren't pretending to be cheerful, only
putting yourself where a better moment could find you.

It helps to think of three kinds of thing, and to look for a very small one of each. Something that
is pleasant, like a bath or a favourite record. Something that gets done, like one drawer or one
bill. And something with another person in it, even if that is only a few words at the till. If they
lift you from a two to a two and a half, that counts.

Keep checking in, too, especially on these days. A low mood tends to claim that it has always been
here. Your own record may show that last Tuesday was a four.

Some lows need more than this. Talk to a doctor if yours is deep, is getting worse or isn't lifting,
and sooner if you have had depression before. If you take varenicline or bupropion and your mood
changes in an unusual way, contact the prescriber at once. **If you have thoughts of harming
yourself, ring a crisis line or your emergency number now.** The helplines in Leeward open even
without a connection.

## One small thing

Choose something that takes ten minutes and that you used to enjoy. Give it a time today, and when
the time comes, do it whether or not you feel like it.
`,
};
