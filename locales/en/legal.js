import { quit } from "./quit";

export const legal = {
  contact: {
    title: "Contact us",
    body: "For a question, a complaint or a request about your data, write to:",
  },
  privacy: {
    title: "Privacy",
    summary:
      "Your data is not sold, shared or used for advertising. Leeward has no adverts and no trackers.",
    sections: [
      {
        title: "What stays on your phone",
        body: "The audio and video messages you record for yourself are never uploaded, and are left out of your phone's backups. Reminder times and the app lock stay here too. Leeward never sees your face, fingerprint or passcode: your phone only tells it yes or no.",
      },
      {
        title: "What our server keeps",
        body: "Your e-mail address, display name, language, currency and time zone. Your test answers, quit details and plan. Your check-ins, slips and crisis sessions. Your coach chat, and your posts, reports and blocks. Your subscription's plan, end date and store reference, but no payment details. And what it takes to sign you in and send the notices you ask for.\n\nIt is kept so that Leeward works for you and can follow you to a new phone.",
      },
      {
        title: "The coach and your trigger chart",
        body: "Both are written by an AI model that runs on our own servers. The coach is told your display name, quit details, score, triggers, days free and the last 20 messages. It is never told your e-mail address, and never gets your recordings. The chart is made from your test answers alone.\n\nOther members and moderators can't see your chat, and no person watches it.",
      },
      {
        title: "The community",
        body: "A moderator reads each post before anyone else can. Members and moderators see the post and the name on it, which is Anonymous unless you choose otherwise. They never see your e-mail address. Our server does know which posts are yours, so that you can delete them.",
      },
      {
        title: "Who else is involved",
        body: "Sign-in codes travel by e-mail, notices about your posts through your phone's notification service, and payments through your phone's store. Each gets only what it has to deliver. To prevent abuse, our server counts some requests under a scrambled form of your network or e-mail address, for about an hour.",
      },
      {
        title: "How long, and your choices",
        body: "We keep your data until you delete it. In Settings you can export all of it, clear your chat, delete your recordings or delete your account, with or without a subscription. Deleting your account removes your data from our database and this phone at once, and from any other phone you are signed in on when Leeward next opens there with a connection. Any backup of the database holds it until that backup is replaced.",
      },
    ],
  },
  terms: {
    title: "Terms",
    summary:
      "What you can expect from Leeward, and what we ask of you. By using it, you agree to these terms.",
    sections: [
      {
        title: "What Leeward is",
        body: "A companion for stopping cigarettes, heated tobacco, vapes and hookah, for your own personal use. It is not medical advice, treatment or an emergency service, and it can't promise a result.",
      },
      {
        title: "Your account",
        body: "Use an e-mail address that only you can read, because whoever gets its codes can sign in. You can delete your account in Settings at any time.",
      },
      {
        title: "Your subscription",
        body: "A weekly or annual subscription opens all of Leeward. The price is shown before you buy, and is charged to your store account. It renews by itself unless you cancel in the store at least 24 hours before the period ends. Refunds follow the store's rules.\n\nDeleting the app or your account does not cancel it. The helplines and Settings stay open without one.",
      },
      {
        title: "The coach",
        body: "The coach is an AI, and it can be wrong. It takes up to 50 messages a day. Check anything about your health or medicines with a doctor or pharmacist.",
      },
      {
        title: "The community",
        body: "Your posts remain yours, and you let us show them to other members until you delete them. Abuse, spam, harmful advice and other people's personal details are not allowed. Moderators may decline or remove a post, and may stop an account from posting. You can report any post and block its author.",
      },
      {
        title: "Availability",
        body: "The coach and the community need a connection, and may sometimes be unavailable. Breathing, your recordings and the helpline numbers work without one.",
      },
      {
        title: "Your rights",
        body: "Nothing here takes away a right that the law gives you where you live. The terms that apply are always the ones on this page.",
      },
    ],
  },
  medical: {
    title: "Medical notice",
    summary:
      "Leeward is not medical advice and not an emergency service. A doctor, pharmacist or quit line can advise you personally.",
    sections: [
      {
        title: "When not to wait",
        body: "Call your local emergency number for chest pain, difficulty breathing, fainting, a seizure or signs of a stroke, or if you might harm yourself. Don't put these down to withdrawal.",
      },
      { title: quit.medicinesTitle, body: quit.medicines },
      {
        title: "Quit medicines and pregnancy",
        body: "Leeward gives no doses. Ask a doctor or pharmacist which aid suits you, and contact them at once if your mood changes unusually while you take one. If you are pregnant, talk to your midwife or doctor.",
      },
      {
        title: "The breathing exercise",
        body: "Sit or lie down for it. Shorten or skip the hold if it is uncomfortable, and stop if you feel dizzy.",
      },
      {
        title: "Scores and estimates",
        body: "Your score is not a diagnosis. Life gained and the health milestones come from averages across many people, mostly people who smoked cigarettes, and your own body may differ. The coach is an AI, and community posts are other people's experience.",
      },
    ],
  },
};
