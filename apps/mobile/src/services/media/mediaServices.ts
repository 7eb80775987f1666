import type { Files } from './files';
import type { Pickers } from './pickers';
import type { Player } from './player';
import type { Recorder } from './recorder';
import type { Sharing } from './sharing';

export interface MediaServices {
  files: Files;
  pickers: Pickers;
  sharing: Sharing;
  recorder: Recorder;
  player: Player;
}
