export const recording = {
  title: 'Record lecture',
  defaultName: 'Lecture, {{date}}',
  start: 'Start recording',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop and save',
  limit: 'Up to {{duration}}',
  remaining: '{{duration}} left',
  returnLabel: '{{state}}, open the recorder',
  startFailed: 'Recording didn’t start. End any call, check your free space and try again.',
  states: { idle: 'Ready', recording: 'Recording', paused: 'Paused', interrupted: 'Interrupted' },
  notices: {
    idle: {
      title: 'Before you start',
      message: 'Sit near the front, and check that your instructor allows recording.',
    },
    recording: {
      title: 'Saving to this phone',
      message: 'You can lock your screen. It uploads when you stop.',
    },
    paused: {
      title: 'Safe on this phone',
      message: 'Resume to keep going, or stop to upload it.',
    },
    interrupted: {
      title: 'A call or app took the microphone',
      message: 'Everything so far is safe. Resume, or stop to upload it.',
    },
    foregroundOnly: {
      title: 'Keep Syllacat open',
      message:
        'Recording pauses when your screen is off, unless you allow notifications in Settings.',
    },
    noTranscription: {
      title: 'Transcripts aren’t turned on yet',
      message: 'You can still record and listen. Your audio is kept, ready for a transcript later.',
    },
  },
  denied: {
    title: 'The Cat can’t hear',
    message:
      'Syllacat needs the microphone to record your lecture. It only listens while you record.',
  },
  unsaved: {
    title: 'Unfinished recording',
    message: '{{duration}} is safe on this phone.',
    recovering: 'Getting your audio back…',
    action: 'Finish',
  },
  discard: {
    action: 'Discard recording',
    title: 'Discard this recording?',
    message: 'It hasn’t been uploaded, so it will be gone for good.',
  },
  results: {
    saved: 'Recording saved',
    savedAutomatically: 'Your recording stopped and was saved.',
    tooShort: 'That was too short to save.',
  },
};
