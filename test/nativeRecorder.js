import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

let written = 0;

export function writeMedia(folder, extension, contents = "media") {
  const file = new File(folder, `media-${++written}${extension}`);
  file.create({ intermediates: true });
  file.write(contents);
  return file.uri;
}

/** expo-audio's recorder, as its AudioRecorder.swift and AudioRecorder.kt behave. */
export class NativeRecorder {
  static latest = null;

  isPrepared = false;
  isRecording = false;
  isReleased = false;
  listeners = [];
  stopError = null;
  uri = "";

  constructor(options) {
    this.options = options;
    NativeRecorder.latest = this;
  }

  addListener(eventName, listener) {
    if (eventName === "recordingStatusUpdate") this.listeners.push(listener);
  }

  async prepareToRecordAsync() {
    const folder = Paths.join(Paths.cache, Platform.OS === "ios" ? "ExpoAudio" : "Audio");
    this.uri = writeMedia(folder, this.options.extension, "");
    this.isPrepared = true;
  }

  record({ forDuration }) {
    this.isRecording = true;
    this.startedAt = Date.now();
    this.limit = setTimeout(() => this.stop(), forDuration * 1000);
  }

  pause() {
    this.isRecording = false;
  }

  getStatus() {
    if (this.isReleased) throw new Error("Cannot use shared object that was already released");
    return {
      canRecord: this.isPrepared,
      durationMillis: this.isPrepared ? Date.now() - this.startedAt : 0,
      ...(this.isRecording && this.options.isMeteringEnabled && { metering: -25 }),
    };
  }

  async stop() {
    // AVAudioRecorder does not call its delegate after an interruption.
    const isSilent = Platform.OS === "ios" && !this.isRecording;
    clearTimeout(this.limit);
    this.isPrepared = false;
    this.isRecording = false;
    new File(this.uri).write("voice");
    if (!isSilent) setTimeout(() => this.finish(this.stopError));
  }

  finish(error) {
    const status = { error, hasError: error !== null, isFinished: true };
    this.listeners.forEach((listener) => listener({ ...status, url: error ? null : this.uri }));
  }

  release() {
    this.isRecording = false;
    this.isReleased = true;
  }
}
