export const quitLines = {
  id: "lesson-13",
  title: "A voice on the line",
  body: `
Plenty of people have seen a quit line's number a thousand times and never thought of it as meant
for them. It seems to be for someone in more trouble, or someone more organised, or at any rate
someone who likes the telephone.

It is easier to ring when you can picture the call. Services differ from country to country, but it
might begin something like this.

> "I'm not sure I'm ringing the right place. I've stopped, or I'm trying to, and the evenings are
> awful."

> "You're in the right place. Tell me about the evenings."

From there, expect questions. What have you been using, and how much? Have you stopped before? What
happens just ahead of the hard part? You aren't being assessed. The adviser is looking for the place
where a small change would help most. You might talk about quit medicines, or about what support
there is near you. You will probably come away with one or two things to try.

They may offer to ring you back over the following weeks. If so, say yes. In trials with people who
smoked and had contacted a quit line, those who got further counselling calls were more likely to
stop than those who didn't. It is easy to see why it might help. Thursday evening is different when
someone is going to ask on Friday how it went.

Here are some of the things that hold people back.

_"I'd be wasting their time."_ This is what their time is for. You don't need an emergency, or even
a question.

_"I've slipped, and I'd be embarrassed."_ They talk to people who have slipped all day long. You
would be hard pressed to surprise them.

_"I don't smoke. I vape."_ Say so at the start and ask what they offer. If they aren't the right
service, ask who is. The same goes for hookah and heated tobacco.

_"I've already got an app."_ And we are glad you are here. But a trained person can hear the catch
in your voice, and knows what is available where you live. The World Health Organization recommends
counselling, medicines and digital help. You don't have to pick one.

_"I hate phone calls."_ Then try a pharmacist or your doctor, face to face. They are also the people
to ask if your country has no quit line.

A quit line is for help with stopping. If you are in danger, or thinking of harming yourself, ring a
crisis line or your emergency number instead.

## One small thing

Open Helplines, in Settings, and save the quit line or your pharmacy in your contacts. You don't
have to ring today. Just make it one tap away.
`,
};
