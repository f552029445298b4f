export const heatedTobacco = {
  id: "lesson-21",
  title: "The halfway house",
  body: `
Many people come to heated tobacco by way of a decision. They wanted to get away from cigarettes, or
from the smell and the ash, and here was something tidy that came in a nice box. It felt like most
of the way to stopping. Then a year or two went by.

If that is your story, the wish that took you there is the same one that has brought you here. And
if you have never touched the stuff, you may still know what it is to settle in a place you meant
only to pass through. You may also be offered it one day as a compromise, so it is worth knowing
what it is.

## What is known

It is tobacco, and it keeps the dependence going. It raises the pulse and blood pressure. In small
trials it made little or no difference to the carbon monoxide in people's breath, which sets it
apart from smoke. Its long-term effects have not been measured.

That is why, if you use nothing that burns, the health journey in Leeward makes fewer claims. We
would sooner tell you less and have it be true.

The World Health Organization's guidance on stopping tobacco covers heated products too. You are as
entitled to counselling and quit medicines as anybody else, and there is no need to begin with "It's
only".

## What makes it sticky

There is the ceremony, for one. Open the case, fit the stick, wait for the buzz. A stick lasts six
minutes at most, so the device has been cutting your day into neat portions, and even telling you
when each is over. You may miss that timekeeping as much as anything. A pot of tea has much the same
structure, with a little preparation, a wait, and a few minutes of something warm.

Then there is where it went. With less smell, it may have been let into places where smoke never
was, like the sofa, the car and the desk. Each of those now gives its own small prompt. Rearranging
them a little helps, beginning with the spot where the charger stood.

And there is the device itself. An empty packet is rubbish, but this cost money and still works, so
it goes into a drawer, just in case. Be honest with yourself about what case that is. A charged
device in the house turns a three-minute craving into a very short walk. What you paid has gone
whether you keep it or not, and the only way to get more use out of it is the one you have decided
against.

## One small thing

Gather whatever kit you still own, of any kind, into one bag, and put it by the door to be recycled.
If your quit date is still ahead, write that date on the bag.
`,
};
