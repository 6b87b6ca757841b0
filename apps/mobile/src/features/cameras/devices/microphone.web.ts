import { VOICE_RATE, type Listen } from '../voice';

const BUFFER_SAMPLES = 2048;

const toInt16 = (sample: number) => Math.max(-1, Math.min(1, sample)) * 0x7fff;

/** expo-audio's stream is empty in a browser. A worklet would need a script of its own, for no gain at this rate. */
const listen: Listen = async (onSound) => {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { noiseSuppression: false } });
  const context = new AudioContext({ sampleRate: VOICE_RATE });
  const processor = context.createScriptProcessor(BUFFER_SAMPLES, 1, 1);
  processor.onaudioprocess = ({ inputBuffer }) =>
    onSound(Int16Array.from(inputBuffer.getChannelData(0), toInt16), inputBuffer.sampleRate);
  // It runs only while connected to the output, to which it writes silence.
  context.createMediaStreamSource(stream).connect(processor).connect(context.destination);
  return () => {
    for (const track of stream.getTracks()) track.stop();
    void context.close();
  };
};

export const useMicrophone = (): Listen => listen;
