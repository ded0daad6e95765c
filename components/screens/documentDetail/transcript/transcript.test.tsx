import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';

import { AppError } from '~/api/model/errors';
import {
  correctSegmentSpeakerCallable,
  correctSegmentTextCallable,
  renameSpeakerCallable,
} from '~/api/model/transcriptEditing';
import { HighlightedText } from '~/components/ui/HighlightedText';
import { createNumberedSegments } from '~/tests/support/meetingData';
import { pressControl } from '~/tests/unit/pressControl';
import { mockCallable } from '~/tests/unit/renderApp';
import { MEETING_KEY, renderMeeting } from '~/tests/unit/renderMeeting';
import { typeText } from '~/tests/unit/typeText';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
// Each render of a row renders its text once, so the calls identify the rows that rendered.
jest.mock('~/components/ui/HighlightedText', () => ({
  HighlightedText: jest.fn(jest.requireActual('~/components/ui/HighlightedText').HighlightedText),
}));

// Jest has no layout engine, and FlashList mounts every row whose height is 0.
jest
  .spyOn(View.prototype, 'measureLayout')
  .mockImplementation(function reportLayout(_ancestor, onLayout) {
    const isRow = this.props.index !== undefined;
    onLayout(0, 0, 390, isRow ? 80 : 600);
  });

async function renderTranscript(options) {
  const app = await renderMeeting({ segments: createNumberedSegments(4), ...options });
  await pressControl('Transcript', 'tab');
  return app;
}

async function openLineActions(text) {
  await fireEventAsync(screen.getByText(text), 'longPress');
}

describe('opening at a line', () => {
  it.each([{ segmentIndex: 12 }, { timeMs: 120_000 }])(
    'highlights the line of %j',
    async (params) => {
      await renderMeeting({ params });

      expect(await screen.findByTestId('active-line')).toHaveTextContent('Line 12.');
    }
  );

  it('positions the player without playing', async () => {
    const { services } = await renderMeeting({ params: { segmentIndex: 12 } });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 120 });
    expect(services.audioOutput.tracks).toEqual([]);
  });

  it('jumps from a time chip to its line when there is no audio', async () => {
    await renderMeeting({ recording: { remoteKey: null } });

    await pressControl('Play from 00:20');

    expect(await screen.findByTestId('active-line')).toHaveTextContent('Line 2.');
  });
});

describe('reading', () => {
  it('shows the transcript when the minutes failed', async () => {
    await renderTranscript({
      document: { currentVersion: 0 },
      recording: { state: 'failed', stage: 'minutes', error: 'minutes-failed' },
    });

    expect(screen.getByText('Line 1.')).toBeOnTheScreen();
  });

  it('shows no times for a transcript without them', async () => {
    await renderTranscript({ document: { hasTimestamps: false }, recording: { remoteKey: null } });

    expect(screen.getAllByTestId('transcript-row')[1]).toHaveTextContent(/Speaker 2Line 1\.$/);
  });

  it('hides the translation with its switch', async () => {
    const [segment] = createNumberedSegments(1);
    await renderTranscript({ segments: [{ ...segment, translation: '첫 문장' }] });
    const translation = screen.getByText('첫 문장');

    await pressControl('Show translation', 'switch');

    expect(translation).not.toBeOnTheScreen();
  });

  it('wraps from the first match to the last', async () => {
    await renderTranscript();
    await pressControl('Find in transcript');
    await fireEventAsync.changeText(screen.getByRole('searchbox'), 'line');

    await pressControl('Previous match');

    expect(screen.getByLabelText('Match 4 of 4')).toBeOnTheScreen();
  });

  it('names a query without a match', async () => {
    await renderTranscript();
    await pressControl('Find in transcript');

    await fireEventAsync.changeText(screen.getByRole('searchbox'), '예산');

    expect(screen.getByText('No line contains “예산”')).toBeOnTheScreen();
  });

  it('copies a line', async () => {
    await renderTranscript();
    await openLineActions('Line 1.');

    await pressControl('Copy line');

    await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('Line 1.'));
  });
});

describe('editing', () => {
  it('renames a speaker', async () => {
    const renameSpeaker = mockCallable(renameSpeakerCallable);
    await renderTranscript();

    await pressControl(/^Speaker 2, 50%/);
    await pressControl('Rename');
    await typeText('Speaker name', 'Guest');
    await pressControl('Save');

    expect(renameSpeaker).toHaveBeenCalledWith({
      ...MEETING_KEY,
      speakerLabel: 'SPK1',
      name: 'Guest',
    });
  });

  it("changes a line's speaker", async () => {
    const correctSpeaker = mockCallable(correctSegmentSpeakerCallable);
    await renderTranscript();

    await openLineActions('Line 1.');
    await pressControl('Change speaker');
    await pressControl('Speaker 1', 'radio');

    await waitFor(() =>
      expect(correctSpeaker).toHaveBeenCalledWith({
        ...MEETING_KEY,
        segmentIndex: 1,
        speakerLabel: 'SPK0',
      })
    );
  });

  it('keeps a correction that could not be saved', async () => {
    mockCallable(correctSegmentTextCallable, () =>
      Promise.reject(new AppError('network', 'The request timed out'))
    );
    await renderTranscript();

    await openLineActions('Line 1.');
    await pressControl('Correct text');
    await typeText('What was said', 'Corrected');
    await pressControl('Save');

    await screen.findByText(/Couldn't reach the server/);
    expect(screen.getByDisplayValue('Corrected')).toBeOnTheScreen();
  });

  it('disables corrections offline', async () => {
    await renderTranscript({ isOnline: false });

    await openLineActions('Line 1.');

    expect(await screen.findByRole('button', { name: /Correct text/ })).toBeDisabled();
  });
});

describe('with 3,000 segments', () => {
  const segments = createNumberedSegments(3_000);

  async function listRowsRenderedAt(positionMs) {
    const { services } = await renderMeeting({ segments, params: { timeMs: 19_000 } });
    await pressControl('Play');
    HighlightedText.mockClear();
    await act(async () =>
      services.audioOutput.lastTrack.reportStatus({ state: 'playing', positionMs })
    );
    return HighlightedText.mock.calls.map(([{ text }]) => text).sort();
  }

  it('mounts a bounded number of rows', async () => {
    await renderTranscript({ segments });

    expect(screen.getAllByTestId('transcript-row').length).toBeLessThan(40);
  });

  it('renders no row while playback stays in one line', async () => {
    expect(await listRowsRenderedAt(19_250)).toEqual([]);
  });

  it('renders two rows when playback reaches the next line', async () => {
    expect(await listRowsRenderedAt(20_500)).toEqual(['Line 1.', 'Line 2.']);
  });
});
