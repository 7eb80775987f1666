import type { Player } from '../../src/services/media/player';
import { createFakeState, type FakeState, type FakeStorage } from '../fakeState';

interface FakePlayerState {
  uri: string | null;
  /** Where playback last started or was moved to. */
  startSec: number;
}

export interface FakePlayer extends Player {
  state: FakeState<FakePlayerState>;
}

/** Advances the position every second, without sound. */
export function createFakePlayer(storage: FakeStorage): FakePlayer {
  const state = createFakeState<FakePlayerState>(storage, 'player', { uri: null, startSec: 0 });
  return {
    state,
    startPlayback({ uri }, startSec, onStatus) {
      let positionSec = startSec;
      let isPlaying = true;
      state.update({ uri, startSec });

      function setIsPlaying(value: boolean): void {
        isPlaying = value;
        onStatus({ state: isPlaying ? 'playing' : 'paused', positionSec });
      }

      const timer = setInterval(() => {
        if (!isPlaying) return;
        positionSec += 1;
        onStatus({ state: 'playing', positionSec });
      }, 1000);

      return {
        play: () => setIsPlaying(true),
        pause: () => setIsPlaying(false),
        seekTo(targetSec) {
          positionSec = targetSec;
          state.update({ startSec: targetSec });
        },
        close() {
          clearInterval(timer);
          state.update({ uri: null });
        },
      };
    },
  };
}
