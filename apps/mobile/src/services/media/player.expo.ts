import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import type { PlaybackStatus, Player } from './player';

function convertAudioStatus(status: AudioStatus): PlaybackStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  if (status.playing) return 'playing';
  return status.isLoaded && !status.isBuffering ? 'paused' : 'loading';
}

export const expoPlayer: Player = {
  startPlayback(source, startSec, onStatus) {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const player = createAudioPlayer(source);
    // A player cannot seek until it has loaded.
    let pendingPositionSec: number | null = startSec;

    function seekTo(positionSec: number): void {
      // The default tolerance on iOS is unlimited.
      if (pendingPositionSec === null) void player.seekTo(positionSec, 0, 0);
      else pendingPositionSec = positionSec;
    }

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      const positionSec = pendingPositionSec ?? status.currentTime;
      if (pendingPositionSec === null || !status.isLoaded) {
        return onStatus({ state: convertAudioStatus(status), positionSec });
      }
      pendingPositionSec = null;
      seekTo(positionSec);
      player.play();
    });

    return {
      play() {
        if (pendingPositionSec === null) player.play();
      },
      pause: () => player.pause(),
      seekTo,
      close() {
        subscription.remove();
        player.remove();
        player.release();
      },
    };
  },
};
