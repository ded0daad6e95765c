import type { transfer as korean } from '../ko/transfer';

export const transfer: typeof korean = {
  import: {
    title: 'Import a file',
    introTitle: 'Get minutes from a file you already have',
    introDescription:
      'A meeting that another app recorded or transcribed gets a summary and action items too.',
    audio: {
      title: 'Audio',
      description: 'M4A, AAC, MP3, WAV · up to {{maxHours}} hr, {{maxAudioMegabytes}} MB',
    },
    transcript: {
      title: 'Transcript',
      description: 'VTT, SRT, TXT · Zoom, Teams, CLOVA Note',
    },
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    submit: 'Import',
    titleLabel: 'Title (optional)',
    titleHint: 'Leave it empty to get a title from the content.',
    dateLabel: 'Meeting start',
    dateHint: 'Deadlines such as “by Friday” are counted from this date.',
    futureDate: 'Choose the past date and time when the meeting took place.',
    lineCount_one: '{{count}} line',
    lineCount_other: '{{count}} lines',
    rejections: {
      empty: 'This file is empty.',
      unsupported:
        "This format isn't supported. Choose M4A, AAC, MP3 or WAV audio, or a VTT, SRT or TXT transcript saved as UTF-8.",
      video: 'This file is a video. Save its sound as M4A or MP3, and import that.',
      'audio-unreadable':
        'This file is damaged or holds no audio. Save it again from the app that made it.',
      'audio-too-large':
        'This audio is larger than {{maxAudioMegabytes}} MB. Save it as M4A or MP3, or split it.',
      'audio-too-long':
        'This audio is longer than {{maxHours}} hours. Split it, and import each part.',
      'text-too-large':
        'This text file is larger than {{maxTextMegabytes}} MB. Split it, and import each part.',
      'not-utf8': "This text isn't saved as UTF-8. Save it again with the UTF-8 encoding.",
      'no-speech':
        'No conversation was found in this file. Check that its lines read “Name: what they said”.',
      'too-many-segments':
        'This transcript has more than {{maxSegmentCount}} lines. Split it, and import each part.',
      'too-many-speakers':
        'This file names more than {{maxSpeakerCount}} speakers. Check that it is a transcript.',
    },
  },
  export: {
    title: 'Share document',
    includeTranscript: 'Include transcript',
    transcriptNotCached: 'Connect to the internet to include it.',
    tasksNotCached: "The action items haven't loaded on this phone, so they will be left out.",
    creatingPdf: 'Creating the PDF…',
    formats: {
      text: {
        title: 'Text',
        description: 'Reads well in a messenger',
      },
      markdown: {
        title: 'Markdown',
        description: 'For a notes app or a wiki',
      },
      pdf: {
        title: 'PDF',
        description: 'To print or to keep',
      },
    },
    project: 'Project: {{name}}',
    speakers: 'Speakers: {{names}}',
    keywords: 'Keywords: {{keywords}}',
    due: 'due {{date}}',
  },
};
