require('fast-check').configureGlobal({
  seed: Number(process.env.SEED ?? 2027),
  numRuns: Number(process.env.RUNS ?? 100),
  includeErrorInReport: true,
  // Shrinking a history on real databases takes minutes.
  endOnFailure: !process.env.SHRINK,
});
