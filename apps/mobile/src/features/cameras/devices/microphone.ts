import { setAudioModeAsync, useAudioStream } from 'expo-audio';
import { VOICE_RATE, type Listen } from '../voice';

export function useMicrophone(): Listen {
  const { stream } = useAudioStream({ sampleRate: VOICE_RATE, channels: 1, encoding: 'int16' });
  return async (onSound) => {
    await stream.start();
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
      onSound(new Int16Array(data), sampleRate),
    );
    return () => {
      subscription.remove();
      stream.stop();
      // iOS would otherwise stay in its record-only mode, with the camera's sound off.
      void setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    };
  };
}
