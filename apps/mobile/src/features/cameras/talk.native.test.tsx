import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, useAudioStream } from 'expo-audio';
import { Linking } from 'react-native';
import { api } from '@/services/api';
import { TalkButton } from './components/TalkButton';

jest.mock('@/services/api', () => ({ api: jest.fn(async () => ({ ok: true })) }));
jest.mock('expo-audio', () => {
  const stream = { start: jest.fn(), stop: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) };
  return {
    useAudioStream: () => ({ stream }),
    requestRecordingPermissionsAsync: jest.fn(),
    setAudioModeAsync: jest.fn(),
  };
});

const microphone = (useAudioStream as any)().stream;
const talk = () => screen.getByRole('button', { name: 'Talk' });

async function holdTalk(granted: boolean) {
  jest.clearAllMocks();
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted } as any);
  render(<TalkButton camera={{ id: 'door', hasSpeaker: true }} />);
  await act(async () => fireEvent(talk(), 'pressIn'));
}

test('a denied microphone disables Talk, says why and leads to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await holdTalk(false);
  expect(await screen.findByText('The microphone is not allowed.')).toBeTruthy();
  expect(talk()).toBeDisabled();
  expect(microphone.start).not.toHaveBeenCalled();
  expect(api).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(talk()).toBeEnabled();
});

test("the phone's buffers are sent in order at their real rate, and letting go ends the talk", async () => {
  await holdTalk(true);
  const [event, onBuffer] = microphone.addListener.mock.calls[0];
  expect(event).toBe('audioStreamBuffer');
  for (const sample of [1, -2]) {
    await act(async () => onBuffer({ data: Int16Array.of(sample).buffer, sampleRate: 48_000, channels: 1 }));
  }
  await act(async () => fireEvent(talk(), 'pressOut'));

  await waitFor(() => expect(microphone.stop).toHaveBeenCalled());
  expect(jest.mocked(api).mock.calls.map(([, { body }]: any) => body)).toMatchObject([
    { seq: 0, sampleRate: 48_000, audio: 'AQA=', end: false },
    { seq: 1, audio: '/v8=', end: false },
    { seq: 2, audio: '', end: true },
  ]);
});
