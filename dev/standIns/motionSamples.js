const GRAVITY = 9.81;
const DEFAULT_SAMPLE_INTERVAL_MS = 20;
// The angle between the screen and the floor while its holder looks at it.
const READING_TILT_RADIANS = 0.6;

/**
 * Samples an accelerometer from t = 0.
 *
 * @param getAcceleration maps t to `{ up, forward, sideways }` in m/s², without gravity.
 */
function createSamples(
  getAcceleration,
  { durationMs, sampleIntervalMs = DEFAULT_SAMPLE_INTERVAL_MS },
) {
  const cosine = Math.cos(READING_TILT_RADIANS);
  const sine = Math.sin(READING_TILT_RADIANS);
  const length = Math.round(durationMs / sampleIntervalMs);
  return Array.from({ length }, (_, index) => {
    const t = index * sampleIntervalMs;
    const { up = 0, forward = 0, sideways = 0 } = getAcceleration(t);
    return {
      t,
      x: sideways,
      y: (GRAVITY + up) * sine + forward * cosine,
      z: (GRAVITY + up) * cosine - forward * sine,
    };
  });
}

/** A phone held still, with a slight hand tremor. */
export function createStillSamples({ durationMs }) {
  return createSamples(
    t => ({ up: 0.04 * Math.sin(t / 17), sideways: 0.03 * Math.sin(t / 23) }),
    { durationMs },
  );
}

/** A walk: one vertical cycle with a heel-strike harmonic per step, one sideways cycle per stride. */
export function createWalkSamples({
  stepCount,
  stepIntervalMs = 560,
  amplitude = 1.8,
  sampleIntervalMs,
}) {
  function getAcceleration(t) {
    const phase = (2 * Math.PI * t) / stepIntervalMs;
    return {
      up: amplitude * (Math.sin(phase) + 0.3 * Math.sin(2 * phase)),
      forward: 0.4 * amplitude * Math.cos(phase),
      sideways: 0.3 * amplitude * Math.sin(phase / 2),
    };
  }
  return createSamples(getAcceleration, {
    durationMs: stepCount * stepIntervalMs,
    sampleIntervalMs,
  });
}

/** An oscillation along one line, with amplitudes in m/s². */
export function createShakeSamples({
  durationMs,
  periodMs = 240,
  upAmplitude = 14,
  sidewaysAmplitude = 18,
}) {
  function getAcceleration(t) {
    const wave = Math.sin((2 * Math.PI * t) / periodMs);
    return { up: upAmplitude * wave, sideways: sidewaysAmplitude * wave };
  }
  return createSamples(getAcceleration, { durationMs });
}

/** Joins `segments`, each of which starts at t = 0, into one trace that starts after `startAt`. */
export function concatenateSamples(segments, startAt = 0) {
  return segments.reduce((trace, segment) => {
    const offsetMs = (trace.at(-1)?.t ?? startAt) + DEFAULT_SAMPLE_INTERVAL_MS;
    return trace.concat(
      segment.map(sample => ({ ...sample, t: sample.t + offsetMs })),
    );
  }, []);
}
