/**
 * Returns a FileSystem whose mutating step number `failingStep` fails halfway, as in a crash: a write
 * leaves half of its text, and a move has deleted its target. Every later mutation fails too.
 */
export const withFailingStep = (fileSystem, failingStep) => {
  let stepCount = 0;

  const interruptStep =
    (runStep, runHalfStep) =>
    async (...args) => {
      stepCount += 1;
      if (stepCount < failingStep) {
        return runStep(...args);
      }
      if (stepCount === failingStep) {
        await runHalfStep(...args);
      }
      throw new Error(`Simulated crash at step ${failingStep}`);
    };

  return {
    ...fileSystem,
    writeText: interruptStep(fileSystem.writeText, (path, text) =>
      fileSystem.writeText(path, text.slice(0, text.length / 2)),
    ),
    moveFile: interruptStep(fileSystem.moveFile, (sourcePath, targetPath) =>
      fileSystem.deleteFile(targetPath),
    ),
  };
};
