import path from 'node:path';

const testDataDirectory = process.env.TEST_DATA_DIRECTORY;

/** Defines a suite that reads TEST_DATA_DIRECTORY. Without that variable, one test is skipped. */
export function describeWithTestData(
  title: string,
  defineTests: (resolveDataPath: (relativePath: string) => string) => void,
): void {
  if (testDataDirectory) {
    describe(title, () =>
      defineTests((relativePath) => path.resolve(testDataDirectory, relativePath)),
    );
  } else {
    it.skip(`${title} (set TEST_DATA_DIRECTORY to run)`, () => {});
  }
}
