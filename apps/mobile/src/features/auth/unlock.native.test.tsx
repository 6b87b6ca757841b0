import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';
import { AppState, Platform, Text } from 'react-native';
import { requestJson } from '@/services/http';
import '@/services/i18n';
import { loadSession, useSession } from '@/services/session';
import { signOut } from './actions';
import { SetPinScreen, SignInScreen, UnlockScreen, useBackgroundLock } from './index';

jest.mock('@/services/http', () => ({ requestJson: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: async () => true,
  supportedAuthenticationTypesAsync: async () => [1, 2],
  authenticateAsync: jest.fn(),
}));

const { keychain } = require('expo-secure-store');
const sensor = jest.mocked(LocalAuthentication);
const server = jest.mocked(requestJson);
const SENSOR_NAME = Platform.OS === 'ios' ? 'Face ID' : 'Fingerprint';

function Stages() {
  useBackgroundLock();
  const stage = useSession((session) => session.stage);
  if (stage === 'ready') return <Text>Home</Text>;
  return { signedOut: <SignInScreen />, needsPin: <SetPinScreen />, locked: <UnlockScreen /> }[stage];
}

/** Forgets everything that is not in the keychain or on the disk. */
async function startApp() {
  if (useSession.getState().stage !== 'loading') screen.unmount();
  useSession.setState(useSession.getInitialState(), true);
  await loadSession();
  render(<Stages />);
  await act(async () => undefined);
}

const tap = (name: string, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const stored = async () => JSON.stringify([...keychain, await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())]);

async function type(digits: string) {
  for (const digit of digits) await tap(digit);
}

async function signIn(login: string, pin: string, { withSensor = false } = {}) {
  fireEvent.changeText(screen.getByLabelText('Server address'), 'shop.example.com/');
  fireEvent.changeText(screen.getByLabelText('Login'), login);
  fireEvent.changeText(screen.getByLabelText('Password'), 'cashier-password');
  await tap('Sign in');
  await screen.findByText('Set a PIN');
  await type(pin);
  if (withSensor) await tap(SENSOR_NAME, 'switch');
  await tap('Continue');
  await screen.findByText('Home');
}

beforeEach(async () => {
  jest.clearAllMocks();
  keychain.clear();
  await AsyncStorage.clear();
  sensor.hasHardwareAsync.mockResolvedValue(true);
  sensor.authenticateAsync.mockResolvedValue({ success: true });
  server.mockImplementation(async (_, __, input: any): Promise<any> => {
    const login = input?.body.login;
    return { token: `token-of-${login}`, tillCode: '1', user: { id: login, login, name: login, role: 'employee' } };
  });
  useSession.setState({ stage: 'loading' });
  await startApp();
});

test('signs in at the typed server, and keeps the token in the keychain and the PIN nowhere', async () => {
  await signIn('dilnoza', '258013');
  expect(server.mock.calls[0][0].serverAddress).toBe('https://shop.example.com');
  expect(keychain.get('account.dilnoza')).toContain('token-of-dilnoza');
  expect(await AsyncStorage.getItem('accounts')).not.toContain('token');
  expect(await stored()).not.toMatch(/"258013|cashier-password/);
});

test('five wrong PINs clear the token but not the queue, and a restart wins no extra try', async () => {
  await signIn('dilnoza', '2580');
  await AsyncStorage.setItem('outbox:dilnoza:1', '{}');
  await startApp();
  await type('111122223333');
  await startApp();
  expect(screen.getByText('Wrong PIN. Tries left: 2')).toBeTruthy();
  await type('44445555');

  expect(await screen.findByText('Five wrong PINs. Sign in with your password.')).toBeTruthy();
  expect(await screen.findByText(/Unsent records on this phone: 1/)).toBeTruthy();
  expect(await stored()).not.toContain('token-of-dilnoza');
});

test('the right PIN on the fifth try unlocks and restores all five', async () => {
  await signIn('dilnoza', '2580');
  await startApp();
  await type('11112222333344442580');
  await screen.findByText('Home');
  await startApp();
  await type('1111');
  expect(screen.getByText('Wrong PIN. Tries left: 4')).toBeTruthy();
});

test("the sensor unlocks by itself, without the phone's passcode, and the PIN remains when it fails", async () => {
  await signIn('dilnoza', '2580', { withSensor: true });
  await startApp();
  await screen.findByText('Home');
  expect(sensor.authenticateAsync).toHaveBeenLastCalledWith(expect.objectContaining({ disableDeviceFallback: true }));

  sensor.authenticateAsync.mockResolvedValue({ success: false, error: 'lockout' });
  await startApp();
  await tap(SENSOR_NAME);
  expect(screen.queryByText('Home')).toBeNull();
  await type('2580');
  await screen.findByText('Home');
});

test('with permission denied the sensor stays off', async () => {
  sensor.authenticateAsync.mockResolvedValue({ success: false, error: 'not_available' });
  await signIn('dilnoza', '2580', { withSensor: true });
  await startApp();
  expect(screen.queryByRole('button', { name: SENSOR_NAME })).toBeNull();
});

test('with no sensor there is only the PIN', async () => {
  await signIn('dilnoza', '2580', { withSensor: true });
  sensor.hasHardwareAsync.mockResolvedValue(false);
  sensor.authenticateAsync.mockClear();
  await startApp();
  expect(screen.getByText('Enter your PIN')).toBeTruthy();
  expect(sensor.authenticateAsync).not.toHaveBeenCalled();
});

test('on a shared phone each cashier has her own PIN, and the sensor is off', async () => {
  await signIn('dilnoza', '2580', { withSensor: true });
  act(() => useSession.setState({ stage: 'signedOut' }));
  await signIn('aziz', '1379');
  sensor.authenticateAsync.mockClear();
  await startApp();

  await tap('dilnoza');
  await type('1379');
  expect(screen.getByText('Wrong PIN. Tries left: 4')).toBeTruthy();
  await type('2580');
  await screen.findByText('Home');
  expect(useSession.getState().user.login).toBe('dilnoza');
  expect(sensor.authenticateAsync).not.toHaveBeenCalled();
});

test("signing out ends the session and clears the user's cache, but not her queue", async () => {
  await signIn('dilnoza', '2580');
  await AsyncStorage.multiSet(
    ['outbox:dilnoza:1', 'user:dilnoza:ledger', 'user:aziz:ledger'].map((key) => [key, '{}']),
  );
  await act(signOut);

  const [caller, endpoint] = server.mock.lastCall;
  expect([caller.token, endpoint.path]).toEqual(['token-of-dilnoza', '/auth/logout']);
  expect(keychain.size).toBe(0);
  const keys = await AsyncStorage.getAllKeys();
  expect(keys.filter((key) => key.includes(':'))).toEqual(['outbox:dilnoza:1', 'user:aziz:ledger']);
});

test('it locks after five minutes in the background, and not after one', async () => {
  await signIn('dilnoza', '2580');
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  async function leaveFor(minutes: number) {
    onChange('background');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);
    await act(async () => onChange('active'));
    clock.mockRestore();
  }

  await leaveFor(1);
  expect(screen.getByText('Home')).toBeTruthy();
  await leaveFor(5);
  await waitFor(() => expect(screen.getByText('Enter your PIN')).toBeTruthy());
});
