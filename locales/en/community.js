export const community = {
  title: "Community",
  share: "Share",
  justNow: "now",
  tabs: { feed: "Feed", mine: "My posts" },
  empty: {
    feed: {
      body: "Your day one, or your day ninety, could be what someone needs to read.",
      title: "It's quiet here",
    },
    mine: {
      body: "What you share shows here, along with how its review went.",
      title: "Nothing shared yet",
    },
    replies: { body: "A few kind words go a long way.", title: "No replies yet" },
  },
  writePost: "Write a post",
  replyCount: { one: "1 reply", other: "%{count} replies", zero: "Reply" },
  replyTo: "In reply to %{author}",
  openThread: "See the thread",
  statuses: {
    approved: "Published",
    pending: "Pending review",
    rejected: "Not published",
    removed: "Taken down",
  },
  reason: "Reason: %{reason}",
  thread: {
    title: "Thread",
    replies: "Replies",
    writeReply: "Write a reply",
    missing: {
      actionLabel: "Back to Community",
      body: "Its author may have deleted it, or it is being reviewed.",
      title: "This post is no longer here",
    },
  },
  composer: {
    postTitle: "Share something",
    replyTitle: "Reply",
    label: "Your words",
    postPlaceholder: "How is it going? What helped today?",
    replyPlaceholder: "What would you have liked to hear?",
    anonymous: "Post anonymously",
    authorPreview: "Others will see: %{name}",
    anonymousName: "Anonymous",
    defaultName: "Member",
    reviewNote:
      "A moderator reads everything before it is published. Your draft is kept if you leave.",
    submit: "Send for review",
    offline: "You're offline. Your draft is kept on this phone.",
    crisisTitle: "You don't have to wait for a reply",
    crisisBody:
      "What you wrote sounds serious, and a post can take hours to be read. Please talk to someone now.",
    submittedTitle: "Sent for review",
  },
  rules: {
    title: "Community rules",
    subtitle: "They keep this a place that is safe to open on a hard day.",
    list: [
      { detail: "No blame, insults or pressure. Everyone here is trying.", label: "Be kind" },
      {
        detail: "Say what helped you. Leave doses and diagnoses to professionals.",
        label: "Speak for yourself",
      },
      {
        detail: "No full names, addresses or contact details, yours or anyone's.",
        label: "Keep people private",
      },
      { detail: "No adverts, and no offers of tobacco or nicotine.", label: "Sell nothing" },
    ],
    enforcement:
      "Posts that break these rules are not published, and their authors can be barred from posting.",
    contact: "Questions or concerns: %{email}",
    accept: "I agree",
  },
  menu: {
    open: "Report or block",
    delete: "Delete post",
    optionsTitle: "This post",
    report: "Report",
    block: "Block author",
    deleteTitle: "Delete this post?",
    deleteBody: "It goes for everyone, and can't be brought back.",
    reportTitle: "What's the matter?",
    sendReport: "Send report",
    reportedTitle: "Thank you for telling us",
    reportedBody: "A moderator will look at it. The author won't know who reported it.",
    blockTitle: "Block this author?",
    blockAnonymous:
      "Blocking hides this author's anonymous posts from you. They aren't told, and you can lift it in Settings.",
    blockNamed:
      "Blocking hides the posts that this author signs. They aren't told, and you can lift it in Settings.",
  },
  reportReasons: {
    abuse: "Unkind or abusive",
    at_risk: "Someone may be in danger",
    harmful_advice: "Harmful advice",
    other: "Something else",
    personal_data: "Personal details",
    spam: "Spam or selling",
  },
  blocks: {
    title: "Blocked authors",
    subtitle: "Each is shown by the post that you blocked them from.",
    unblock: "Unblock",
    empty: {
      body: "You can block an author from the menu on any post.",
      title: "Nobody is blocked",
    },
  },
  restrictedSince: "Since %{date}",
  missingExcerpt: "The post is no longer here.",
};
