import { useEffect, useEffectEvent, useState } from 'react';
import { createStepCounter } from '../../domain/steps.js';
import { useServices } from '../../hooks/useServices.js';

// Each report arms a system trigger and writes the record.
const REPORT_INTERVAL_MS = 3000;

/** Counts on from `initialCount`, and reports new steps every few seconds. */
export function useStepCount({ target, initialCount, onProgress, onError }) {
  const { motion } = useServices();
  const [startCount] = useState(initialCount);
  const [stepCount, setStepCount] = useState(initialCount);
  const reportProgress = useEffectEvent(onProgress);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const countSteps = createStepCounter();
    let lastReport = { count: startCount, at: -Infinity };

    function handleSample(sample) {
      const count = Math.min(startCount + countSteps(sample), target);
      const isReportDue =
        count === target || sample.t - lastReport.at >= REPORT_INTERVAL_MS;
      setStepCount(count);
      if (count > lastReport.count && isReportDue) {
        lastReport = { count, at: sample.t };
        reportProgress(count);
      }
    }
    return motion.subscribe(handleSample, () => reportError());
  }, [motion, startCount, target]);

  return stepCount;
}
