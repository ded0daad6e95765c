/** Runs the tests with the process in `timeZone`. The test file needs `TimeZoneEnvironment`. */
export function describeInTimeZone(timeZone, defineTests) {
  describe(`in ${timeZone}`, () => {
    beforeAll(() => {
      globalThis.setProcessTimeZone(timeZone);
      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    });

    defineTests();
  });
}

/** Runs the tests in one zone ahead of UTC and one behind it. */
export function describeInEachTimeZone(defineTests) {
  describeInTimeZone('Asia/Seoul', defineTests);
  describeInTimeZone('America/Los_Angeles', defineTests);
}
