export interface PlaybackStatus {
  state: 'loading' | 'playing' | 'paused' | 'finished' | 'failed';
  positionSec: number;
}

export interface Playback {
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
  close: () => void;
}

export interface Player {
  /** Streams `source` from `startSec`. It changes the audio mode, which ends a running capture. */
  startPlayback: (
    source: { uri: string; headers: Record<string, string> },
    startSec: number,
    onStatus: (status: PlaybackStatus) => void,
  ) => Playback;
}
