export const stayingStopped = {
  id: "lesson-28",
  title: "Open water",
  body: `
One evening you will be getting ready for bed and realise that you haven't thought about it all day.
There will have been no fanfare, since the whole achievement is that you didn't notice. Perhaps it
has happened already. Perhaps it is some way off, and that is all right too.

In people who stop smoking, most withdrawal has faded after about four weeks. What remains is a
different kind of task. The early part takes effort every day. The later part takes almost none, and
then, once in a while, asks for a few minutes of your full attention.

That is because an occasional craving can return months or even years on. Often it comes with a
first: the first holiday, the first warm evening outside, the first funeral, the first visit to an
old friend in an old town. You have taught your ordinary Tuesday that things have changed, but
nobody has told the beach. Such a craving can be startling, and it is easy to think that you are
back at the beginning. You are only meeting one more place that hasn't heard the news. It passes as
the others did, and you know what to do while it does.

The other thing to watch for is feeling cured. From a safe distance, it starts to seem that someone
who stopped so thoroughly could surely have one now and then. It is a great convenience to have
settled this in advance. "Not even one" may sound strict, but it is the restful choice, because it
is the only number that never has to be discussed again.

So travel light, but keep a few things aboard:

- your reason, the one with a face in it
- one way of getting through three minutes
- one person you would tell
- the drill for a slip: stop, clear it away, and begin again at once

If you are using a quit medicine, talk to your pharmacist or doctor before you finish with it,
however well things are going.

You might listen, too, for a change in how you put it. At first people say, "I'm trying to stop."
Later it is, "I've stopped." And one day somebody offers, and they say, "No thanks, I don't," and go
on with their sentence. There is no need to force that. But you could try the next one on, now and
again, to see whether it fits yet.

This is the last of the lessons. From tomorrow they come round again, and you may find that they
read differently, since a different person will be reading them. The ritual is here for as long as
it is useful. It is still one day at a time, and you have become rather good at those.

## One small thing

Record a message for yourself, to be played on some hard day a long way from now. Say what it took
to get here, and what you would like to keep.
`,
};
