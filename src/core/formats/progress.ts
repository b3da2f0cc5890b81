/** Reports a completed fraction in [0, 1]. Yields when due, and rejects after cancellation. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Maps the progress of one stage onto the interval from `start` to `end`. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}
