export const quitMedicines = {
  id: "lesson-03",
  title: "Help from the pharmacy",
  body: `
There is a stubborn idea that stopping only counts if you do it with nothing but gritted teeth.
Nobody thinks that about a broken ankle. Here are the questions people tend to have about quit
medicines.

## What is there?

Nicotine replacement comes as a patch, and in faster forms such as gum. There are also medicines
without nicotine: varenicline, bupropion and cytisine, though cytisine is not sold in many
countries. The World Health Organization recommends all of these for stopping tobacco, and says that
they work best together with counselling. Its guidance covers hookah and heated tobacco too.

## Do they make a real difference?

Yes. A large review in 2023 brought together more than three hundred trials in people who smoked.
Compared with using no aid, one nicotine replacement product made people about one and a half times
as likely to be stopped six months on. A patch together with a faster form roughly doubled the
chance. Varenicline and cytisine did a little better still.

## What if I only vape?

There has been much less research. There is early evidence that varenicline helps people to stop
vaping, though it is not yet certain. It is still worth asking. Take your device or its packet with
you, so that the pharmacist can see what you have been using.

## Are they right for everyone?

No, which is why this is a conversation to have with a professional, and why you won't find doses
here. Bupropion is avoided in people who are prone to seizures. If you take varenicline or bupropion
and notice an unusual change in your mood, contact whoever prescribed it at once. If you are
pregnant, talk to your midwife or doctor before using any of them.

## I take other medicines. Does stopping affect those?

It can, if what you are stopping involves smoke. Substances in smoke make the liver clear certain
medicines faster, so their levels can rise within days of stopping, whether or not you use nicotine
replacement. Even cutting down can matter.

If you take anything regularly, tell your doctor or pharmacist that you are stopping. **If you take
clozapine, olanzapine, theophylline or warfarin, contact them today.** Don't change a dose yourself.

## I have already stopped. Is it too late to ask?

Ask anyway, particularly if the days are a struggle. Accepting help takes nothing away from what you
have done. It is still you who gets up each morning and makes the choice.

## One small thing

Write this in your phone, ready to show at a pharmacy counter: "I am stopping. This is what I used,
this is how much, and these are the medicines I take. What would you suggest?"
`,
};
