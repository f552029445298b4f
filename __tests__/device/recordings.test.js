import * as audio from "expo-audio";
import { Directory, File, Paths } from "expo-file-system";
import * as picker from "expo-image-picker";
import { AppState, Platform } from "react-native";

import { recordings } from "../../device/recordings";
import { NativeRecorder, writeMedia } from "../../test/nativeRecorder";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: require("../../test/nativeRecorder").NativeRecorder },
  getRecordingPermissionsAsync: jest.fn(),
  RecordingPresets: {
    HIGH_QUALITY: {
      android: { outputFormat: "mpeg4" },
      extension: ".m4a",
      ios: { outputFormat: "aac " },
    },
  },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const TMP = new Directory(Paths.document.parentDirectory, "tmp");
const freeSpace = jest.spyOn(Paths, "availableDiskSpace", "get");

function filesIn(folder) {
  return folder.list().flatMap((entry) => (entry instanceof File ? entry.uri : filesIn(entry)));
}

function allFiles() {
  return [Paths.document, Paths.cache, TMP].filter((folder) => folder.exists).flatMap(filesIn);
}

function privateUri(accountId, { fileName }) {
  return `${Paths.document.uri}recordings/${accountId}/${fileName}`;
}

/** Records for `ms`, lets `end` act, and gives the take or the fault. */
async function speak(ms, end = (stopper) => stopper.abort(), onProgress = () => {}) {
  const stopper = new AbortController();
  const outcome = recordings
    .recordAudio("ada", { onProgress, signal: stopper.signal })
    .catch((fault) => fault);
  await jest.advanceTimersByTimeAsync(ms);
  end(stopper, NativeRecorder.latest);
  await jest.advanceTimersByTimeAsync(1500);
  return outcome;
}

function film(duration, accountId = "ada") {
  picker.launchCameraAsync.mockImplementation(async () => {
    if (Platform.OS === "ios") writeMedia(TMP, ".MOV");
    const uri = writeMedia(new Directory(Paths.cache, "ImagePicker"), ".mp4");
    return { assets: [{ duration, uri }], canceled: false };
  });
  return recordings.recordVideo(accountId);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  audio.setAudioModeAsync.mockResolvedValue();
  freeSpace.mockReturnValue(8_000_000_000);
  allFiles().forEach((uri) => new File(uri).delete());
});

test.each([
  [{ canAskAgain: true, granted: true }, "granted"],
  [{ canAskAgain: true, granted: false }, "undetermined"],
  [{ canAskAgain: false, granted: false }, "blocked"],
])("the system's answer %j is %s", async (answer, expected) => {
  for (const [call, sensor, native] of [
    ["getPermission", "camera", picker.getCameraPermissionsAsync],
    ["requestPermission", "camera", picker.requestCameraPermissionsAsync],
    ["getPermission", "microphone", audio.getRecordingPermissionsAsync],
    ["requestPermission", "microphone", audio.requestRecordingPermissionsAsync],
  ]) {
    native.mockResolvedValueOnce(answer);
    expect(await recordings[call](sensor)).toBe(expected);
  }
});

describe("voice", () => {
  afterEach(() => expect(NativeRecorder.latest.isReleased).toBe(true));

  test("lands in the account's folder and nowhere else", async () => {
    const onProgress = jest.fn();
    const take = await speak(7300, undefined, onProgress);

    expect(take).toMatchObject({ durationSec: 7, interrupted: false });
    expect(allFiles()).toEqual([privateUri("ada", take)]);
    expect(onProgress).toHaveBeenLastCalledWith({ durationMs: 7300, level: 0.5 });
    expect(NativeRecorder.latest.options.outputFormat).toBe(
      Platform.select({ android: "mpeg4", ios: "aac " }),
    );
    expect(audio.setAudioModeAsync.mock.calls.flat()).toMatchObject([
      { allowsRecording: true, playsInSilentMode: true },
      { allowsRecording: false, playsInSilentMode: true },
    ]);
  });

  test("stops by itself at a minute", async () => {
    expect(await speak(75_000, () => {})).toMatchObject({ durationSec: 60, interrupted: false });
  });

  test("keeps what was said before a call", async () => {
    const take = await speak(12_000, (stopper, recorder) => {
      recorder.pause();
      audio.setAudioModeAsync.mockRejectedValue(new Error("Insufficient priority"));
    });

    expect(take).toMatchObject({ durationSec: 12, interrupted: true });
    expect(allFiles()).toEqual([privateUri("ada", take)]);
  });

  test("keeps what was said before the app was left", async () => {
    const take = await speak(5000, () => AppState.addEventListener.mock.lastCall[1]("background"));
    expect(take).toMatchObject({ durationSec: 5, interrupted: true });
  });

  test.each([
    ["a stop within a second", 400, "tooShort", undefined],
    ["a microphone in use", 0, "broken", (stopper, recorder) => recorder.pause()],
    ["an encoder fault", 5000, "broken", (stopper, recorder) => recorder.finish("Encoder died")],
    [
      "a disk that fills up",
      5000,
      "noSpace",
      (stopper, recorder) => {
        freeSpace.mockReturnValue(0);
        recorder.stopError = "stop failed";
        stopper.abort();
      },
    ],
  ])("%s is named and leaves no file", async (title, ms, code, end) => {
    expect((await speak(ms, end)).code).toBe(code);
    expect(allFiles()).toEqual([]);
  });
});

describe("video", () => {
  test("lands in the account's folder and nowhere else", async () => {
    const take = await film(60_400);

    expect(take.durationSec).toBe(60);
    expect(allFiles()).toEqual([privateUri("ada", take)]);
    expect(picker.launchCameraAsync.mock.lastCall).toMatchObject([
      { cameraType: "front", mediaTypes: ["videos"], videoMaxDuration: 60 },
    ]);
  });

  test("is refused when the camera ignores the limit", async () => {
    await expect(film(95_000)).rejects.toMatchObject({ code: "tooLong" });
    expect(allFiles()).toEqual([]);
  });

  test("can be cancelled", async () => {
    picker.launchCameraAsync.mockResolvedValue({ assets: null, canceled: true });
    expect(await recordings.recordVideo("ada")).toBeNull();
  });

  test("rejects with storageDenied when Android 9 denies the storage permission", async () => {
    picker.launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });

    await expect(recordings.recordVideo("ada")).rejects.toMatchObject({ code: "storageDenied" });
  });

  test("is refused before filming when the disk is full", async () => {
    freeSpace.mockReturnValue(20_000_000);

    await expect(film(5000)).rejects.toMatchObject({ code: "noSpace" });
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  });
});

describe("a video delivered after Android killed the app", () => {
  // The first process never receives a result, so its launchCameraAsync never settles.
  function simulateProcessDeath(accountId, duration) {
    picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
    recordings.recordVideo(accountId);
    const uri = writeMedia(new Directory(Paths.cache, "ImagePicker"), ".mp4");
    picker.getPendingResultAsync.mockResolvedValue({
      assets: [{ duration, uri }],
      canceled: false,
    });
  }

  test("is recovered for the account that opened the camera", async () => {
    simulateProcessDeath("ada", 20_000);
    const [recording] = await recordings.listRecordings("ada");

    expect(recording).toMatchObject({ durationSec: 20, kind: "video" });
    expect(allFiles()).toEqual([privateUri("ada", recording)]);
  });

  test("is not recovered for another account", async () => {
    simulateProcessDeath("ada", 20_000);

    expect(await recordings.listRecordings("ben")).toEqual([]);
  });

  test("is deleted if it exceeds the duration limit", async () => {
    simulateProcessDeath("ada", 95_000);
    await recordings.listRecordings("ada");

    expect(allFiles()).toEqual([]);
  });
});

describe("files", () => {
  test("are found and removed by their own account only", async () => {
    const take = await film(5000);

    await expect(recordings.locate("ben", take.fileName)).rejects.toThrow("gone");
    await recordings.remove("ben", take.fileName);
    expect(await recordings.locate("ada", take.fileName)).toBe(privateUri("ada", take));
    await recordings.remove("ada", take.fileName);
    expect(allFiles()).toEqual([]);
  });

  test("are listed for their own account only, with metadata from the file name", async () => {
    const { fileName } = await film(5000);
    await film(9000, "ben");

    expect(await recordings.listRecordings("ada")).toEqual([
      { createdAt: new Date().toISOString(), durationSec: 5, fileName, kind: "video" },
    ]);
  });

  test("left in the cache by a crash are deleted by listRecordings", async () => {
    writeMedia(new Directory(Paths.cache, "ExpoAudio"), ".m4a");
    await recordings.listRecordings("ada");

    expect(allFiles()).toEqual([]);
  });

  test("of one account can all be deleted", async () => {
    await film(5000);
    const others = await film(5000, "ben");
    await recordings.removeAll("ada");

    expect(allFiles()).toEqual([privateUri("ben", others)]);
  });
});
