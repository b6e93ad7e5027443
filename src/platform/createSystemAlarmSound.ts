// The alarm tone through expo-audio, and the vibration pattern.
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import alarmTone from '../../assets/alarm.wav';
import type { AlarmSound } from '../services/alarms/alarmSound';

/** Pause, pulse, pause, pulse. */
const VIBRATION_PATTERN_MS = [0, 300, 200, 300];

export function createSystemAlarmSound(): AlarmSound {
  let player: AudioPlayer | undefined;

  async function playTone(): Promise<void> {
    // Like an alarm clock, it ignores the ring switch.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    if (player) await player.seekTo(0);
    player ??= createAudioPlayer(alarmTone);
    player.play();
  }

  return {
    play: () => void playTone().catch(console.warn),
    vibrate: () => Vibration.vibrate(VIBRATION_PATTERN_MS),
  };
}
