export const movement = {
  id: "lesson-12",
  title: "Ten minutes on your feet",
  body: `
This is not a lesson about getting fit. You won't need special shoes, and nobody is going to mention
a gym again.

It is about one narrow, useful finding. Researchers have tested what a short bout of movement does
for people who smoke. When those trials were gathered together, every one of them pointed the same
way: moving lowered craving. The effect was seen for up to half an hour afterwards, and gentle kinds
of movement worked too.

That is short relief, and it is all that we can promise. But a craving is a short problem. Half an
hour will get you from the end of dinner to the start of the programme, or from a tense meeting to
lunch.

The difficulty is that a craving seldom makes you feel like moving. It tends to pin you where you
are, thinking. So don't wait to feel like it, and have something ready for wherever you might be.

## If you can get outside

Walk for five minutes in any direction, then turn round. Choose a way that doesn't pass the shop
where you used to buy. Go at the pace of someone who is slightly late.

## If you are at work

Take the stairs to another floor and come back. Fill your glass at the furthest tap in the building.
Make the next call standing up.

## If you are at home

Put on two songs and dance, or tidy at speed until they end. Carry the laundry upstairs. Sweep
something. Children and dogs are usually delighted to be recruited.

## If you can't leave your seat

Press your feet hard into the floor, hold, and let go. Roll your shoulders. Push your palms
together, then reach both arms as high as they will go. If you are driving, wait until you have
pulled over.

## If moving is difficult

Use whatever moves comfortably, at whatever pace is yours. The title of this lesson is only a figure
of speech. If you have a health condition and aren't sure what is safe, ask your doctor. Chest pain,
faintness or difficulty breathing means stop and call for emergency help.

You can also get in first. If you know that four o'clock is always hard, set off at ten to, and let
the relief be there waiting when the hour arrives.

## One small thing

Work out a ten-minute loop from your own door, or a ten-minute routine in your own chair. Do it once
today, and notice how you feel before and after.
`,
};
