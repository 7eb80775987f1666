import { expoFiles } from './files.expo';
import type { MediaServices } from './mediaServices';
import { expoPickers } from './pickers.expo';
import { expoPlayer } from './player.expo';
import { expoRecorder } from './recorder.expo';
import { expoSharing } from './sharing.expo';

export function createExpoMediaServices(): MediaServices {
  return {
    files: expoFiles,
    pickers: expoPickers,
    sharing: expoSharing,
    recorder: expoRecorder,
    player: expoPlayer,
  };
}
