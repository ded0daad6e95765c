import { createTypingReporter, TYPING_WRITE_INTERVAL_MS } from './createTypingReporter';
import { TypingTracker } from './TypingTracker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('TypingTracker', () => {
  let tracker;
  let typingUserIds;

  // Server times are in 1970, decades from the device's clock.
  function createStatus(updatedAtMs) {
    return { id: 'minsu', updatedAt: new Date(updatedAtMs) };
  }

  beforeEach(() => {
    typingUserIds = [];
    tracker = new TypingTracker((userIds) => (typingUserIds = userIds));
    tracker.updateStatuses([createStatus(0)]);
  });

  it('ignores a status that has not changed since the first snapshot', () => {
    tracker.updateStatuses([createStatus(0)]);

    expect(typingUserIds).toEqual([]);
  });

  it('reports a changed status for exactly 5 s', () => {
    tracker.updateStatuses([createStatus(1_000)]);

    jest.advanceTimersByTime(4_999);
    expect(typingUserIds).toEqual(['minsu']);
    jest.advanceTimersByTime(1);
    expect(typingUserIds).toEqual([]);
  });

  it('restarts the timeout at each change', () => {
    tracker.updateStatuses([createStatus(1_000)]);
    jest.advanceTimersByTime(3_000);
    tracker.updateStatuses([createStatus(4_000)]);
    jest.advanceTimersByTime(3_000);

    expect(typingUserIds).toEqual(['minsu']);
  });

  it('drops a deleted status at once', () => {
    tracker.updateStatuses([createStatus(1_000)]);
    tracker.updateStatuses([]);

    expect(typingUserIds).toEqual([]);
  });

  it('ignores a delayed status that is 5 s older than the newest message', () => {
    tracker.updateStatuses([createStatus(1_000)], new Date(6_000));

    expect(typingUserIds).toEqual([]);
  });

  it('ignores a status that changed while it was not listening', () => {
    tracker.clearStatuses();
    tracker.updateStatuses([createStatus(1_000)]);

    expect(typingUserIds).toEqual([]);
  });
});

describe('createTypingReporter', () => {
  let writeStatus;
  let reportTyping;

  beforeEach(() => {
    writeStatus = jest.fn();
    reportTyping = createTypingReporter(writeStatus);
  });

  it('writes once in each interval of continuous typing', () => {
    for (let elapsedMs = 0; elapsedMs < 4 * TYPING_WRITE_INTERVAL_MS; elapsedMs += 100) {
      reportTyping(true);
      jest.advanceTimersByTime(100);
    }

    expect(writeStatus).toHaveBeenCalledTimes(4);
  });

  it('removes a written status once', () => {
    [true, false, false].forEach((isTyping) => reportTyping(isTyping));

    expect(writeStatus.mock.calls).toEqual([[true], [false]]);
  });
});
