import { MAX_RECORDING_SECONDS } from "@leeward/rules/limits";
import { SECOND_MS } from "@leeward/rules/time";

const LIMIT_MS = MAX_RECORDING_SECONDS * SECOND_MS;
const POLL_MS = 100;

/** Opens the camera or microphone for as long as `task` runs. */
export async function withStream(constraints, task) {
  const stream = await navigator.mediaDevices.getUserMedia(constraints);
  try {
    return await task(stream);
  } finally {
    stream.getTracks().forEach((track) => track.stop());
  }
}

function createMeter(stream) {
  const context = new AudioContext();
  const analyser = context.createMediaStreamSource(stream).connect(context.createAnalyser());
  const samples = new Float32Array(analyser.fftSize);
  return {
    close: () => context.close(),
    read() {
      analyser.getFloatTimeDomainData(samples);
      return Math.min(Math.sqrt(Math.max(0, ...samples)), 1);
    },
  };
}

/** Records until `signal` aborts, the limit is reached or the stream is cut off. */
export async function recordStream(stream, { onProgress, signal }) {
  const recorder = new MediaRecorder(stream);
  const meter = createMeter(stream);
  const written = new Promise((resolve) => recorder.addEventListener("dataavailable", resolve));
  recorder.start();

  const startedAt = performance.now();
  let durationMs = 0;
  const poll = setInterval(() => {
    durationMs = Math.min(performance.now() - startedAt, LIMIT_MS);
    onProgress({ durationMs, level: meter.read() });
    if (signal.aborted || durationMs === LIMIT_MS) recorder.stop();
  }, POLL_MS);

  const { data } = await written;
  clearInterval(poll);
  meter.close();
  return { blob: data, durationMs, interrupted: !signal.aborted && durationMs < LIMIT_MS };
}
