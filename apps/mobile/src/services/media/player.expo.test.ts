import { createAudioPlayer } from 'expo-audio';
import { expoPlayer } from './player.expo';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function startPlayer() {
  const player = { addListener: jest.fn(), seekTo: jest.fn(), play: jest.fn() };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  const onStatus = jest.fn();
  expoPlayer.startPlayback({ uri: 'https://api.example.com/file', headers: {} }, 40, onStatus);
  const [, emitStatus] = player.addListener.mock.lastCall;
  return { player, emitStatus, onStatus };
}

test('seeks exactly and plays once the audio has loaded', () => {
  const { player, emitStatus } = startPlayer();

  emitStatus({ isLoaded: false });
  emitStatus({ isLoaded: true });

  expect(player.seekTo.mock.calls).toEqual([[40, 0, 0]]);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('reports audio that fails to load', () => {
  const { emitStatus, onStatus } = startPlayer();

  emitStatus({ isLoaded: false, error: 'Source error' });

  expect(onStatus).toHaveBeenCalledWith({ state: 'failed', positionSec: 40 });
});
