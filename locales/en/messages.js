export const messages = {
  title: "Messages to yourself",
  subtitle: "Your own voice, for a hard moment.",
  new: "Record a message",
  private: "Only on this phone. Never uploaded or backed up.",
  empty: {
    title: "No messages yet",
    body: "Record one while you feel strong. When a craving comes, Leeward plays it back to you.",
  },
  kinds: { audio: "Voice", video: "Video" },
  item: {
    detail: "%{kind} · %{length} · %{day}",
    hint: "Plays this message",
    newest: "Plays in a crisis",
    options: "Options for %{title}",
    recorded: "Recorded %{when}",
  },
  unsaved: {
    title: "A recording is waiting",
    body: "It hasn't been kept yet. Play it back and decide.",
    action: "Play it back",
  },
  name: {
    label: "Name",
    defaults: { audio: "Voice message", video: "Video message" },
  },
  rename: { action: "Rename", title: "Rename message" },
  discardName: {
    title: "Discard the new name?",
    body: "The message will keep the name that it had.",
    action: "Discard",
    cancel: "Keep editing",
  },
  delete: {
    title: "Delete this message?",
    body: "“%{title}” will be removed from this phone. There is no other copy.",
  },
  player: {
    pause: "Pause",
    play: "Play",
    position: "Played so far",
    startsIn: "Starts in %{seconds}",
    startError: "The sound can't start right now. If you're on a call, press Play after it.",
    error: {
      title: "This recording won't play",
      body: "Its file is damaged or no longer on this phone. You can delete it and record a new one.",
    },
  },
  record: {
    title: "New message",
    subtitle: "Up to a minute. Talk as you would to a friend.",
    start: { audio: "Start recording", video: "Open camera" },
    running: "Recording",
    stop: "Stop recording",
    limit: "of %{limit}",
    firstTime: {
      title: "It stays on this phone",
      body: "Messages are never uploaded or backed up, so they won't move to a new phone.",
    },
    promptsTitle: "What you might say",
    prompts: [
      "Why you are stopping, and who it is for.",
      "What you are looking forward to.",
      "What to do in the next three minutes, while the craving passes.",
    ],
  },
  preview: {
    title: "Play it back",
    save: "Keep message",
    retry: "Record again",
    interrupted: {
      title: "The recording was interrupted",
      body: "What you said until then is here. Keep it, or record again.",
    },
  },
  discard: {
    title: "Discard this recording?",
    body: "It hasn't been kept, and it can't be brought back.",
    label: "Discard",
  },
  permissionDenied: {
    camera: {
      title: "Leeward can't use the camera",
      body: "Allow the camera in your phone's settings to record a video. A voice message needs only the microphone.",
    },
    microphone: {
      title: "Leeward can't use the microphone",
      body: "Every message needs your voice. Allow the microphone in your phone's settings, then come back here.",
    },
    openSettings: "Open phone settings",
    audioOnly: "Record audio only",
  },
  errors: {
    broken:
      "The recording was cut off, so nothing was saved. If a call or another app is using the camera or microphone, try again after it.",
    noSpace: "This phone has no room for the recording. Free some space and try again.",
    storageDenied:
      "This phone's camera also needs storage access. Allow it in your phone's settings, or record a voice message.",
    tooLong: "The camera ran past one minute, so that video wasn't saved. Try a shorter one.",
    tooShort: "That was under a second, so it wasn't saved. Take your time and try again.",
  },
};
