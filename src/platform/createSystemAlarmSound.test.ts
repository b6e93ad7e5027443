import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import { flushPromises } from '../../test/FakeClock';
import { createSystemAlarmSound } from './createSystemAlarmSound';

jest.mock('../../assets/alarm.wav', () => 1);
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('react-native', () => ({ Vibration: { vibrate: jest.fn() } }));

/** Like the native player, it stays at the end of the tone, where play() makes no sound. */
function createFakePlayer() {
  const player = {
    isAtEnd: false,
    toneCount: 0,
    seekTo: async (seconds) => (player.isAtEnd = seconds > 0),
    play() {
      if (!player.isAtEnd) player.toneCount += 1;
      player.isAtEnd = true;
    },
  };
  createAudioPlayer.mockReturnValue(player);
  return player;
}

async function playTone(sound) {
  sound.play();
  await flushPromises();
}

afterEach(() => jest.resetAllMocks());

test('every call sounds the tone, on one player', async () => {
  const player = createFakePlayer();
  const sound = createSystemAlarmSound();
  await playTone(sound);
  await playTone(sound);
  expect(player.toneCount).toBe(2);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('the tone ignores the ring switch', async () => {
  createFakePlayer();
  await playTone(createSystemAlarmSound());
  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

test('a failure of the audio session does not silence the next tone', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const player = createFakePlayer();
  const sound = createSystemAlarmSound();
  setAudioModeAsync.mockRejectedValueOnce(new Error('audio session is busy'));
  await playTone(sound);
  await playTone(sound);
  expect(player.toneCount).toBe(1);
});

test('the vibration does not repeat by itself', () => {
  createSystemAlarmSound().vibrate();
  expect(Vibration.vibrate).toHaveBeenCalledWith([0, 300, 200, 300]);
});
