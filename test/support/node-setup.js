require('fast-check').configureGlobal({
  seed: Number(process.env.SEED ?? 2027),
  numRuns: Number(process.env.RUNS ?? 100),
});
