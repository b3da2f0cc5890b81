const SKIPPED_MESSAGE = 'No test may be skipped while TEST_DATA_DIRECTORY is set.';

/** A reporter for Jest and for Playwright that fails a run with test data and a skipped test. */
module.exports = class SkippedTestReporter {
  // Jest
  onRunComplete(_contexts, { numPendingTests, numTodoTests }) {
    this.hasSkippedTest = numPendingTests + numTodoTests > 0;
    if (this.hasSkippedTest && !process.env.TEST_DATA_DIRECTORY) {
      console.log('Tests on external data were skipped. Set TEST_DATA_DIRECTORY to run them.');
    }
  }

  getLastError() {
    const isSkipForbidden = process.env.CI && process.env.TEST_DATA_DIRECTORY;
    return this.hasSkippedTest && isSkipForbidden ? new Error(SKIPPED_MESSAGE) : undefined;
  }

  // Playwright
  onTestEnd(_test, { status }) {
    this.hasSkippedTest ||= status === 'skipped';
  }

  onEnd() {
    return this.getLastError() && { status: 'failed' };
  }
};
