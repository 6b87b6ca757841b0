import { requestRecordingPermissionsAsync } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { useMicrophone } from '../devices/microphone';
import { sendVoice } from '../voice';

type TalkState = { stage: 'ready' | 'speaking' | 'denied' } | { stage: 'refused'; error: unknown };

export function useTalk(cameraId: string) {
  const listen = useMicrophone();
  const [state, setState] = useState<TalkState>({ stage: 'ready' });
  const hold = useRef<AbortController>(null);
  // A new press waits for the last one to be sent, since both use the one microphone and speaker.
  const sending = useRef(Promise.resolve());
  useEffect(() => () => hold.current?.abort(), []);

  async function speak(release: AbortSignal) {
    try {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) return setState({ stage: 'denied' });
      // The finger leaves the button to answer the system's question.
      if (release.aborted) return;
      setState({ stage: 'speaking' });
      await sendVoice(cameraId, listen, release);
      setState({ stage: 'ready' });
    } catch (error) {
      setState({ stage: 'refused', error });
    }
  }

  return {
    state,
    press: () => {
      hold.current?.abort();
      const { signal } = (hold.current = new AbortController());
      sending.current = sending.current.then(() => speak(signal));
    },
    release: () => hold.current?.abort(),
    reset: () => setState({ stage: 'ready' }),
  };
}
