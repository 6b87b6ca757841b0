import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { useSession } from '@/services/session';

jest.mock('../../global.css', () => ({}));
// The presets have no network, so requests go through Node's.
jest.mock('axios', () => {
  const axios = require('../../../../node_modules/axios/dist/node/axios.cjs');
  axios.defaults.adapter = 'http';
  return axios;
});
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-camera', () => ({ useCameraPermissions: () => [{ granted: true }], CameraView: 'CameraView' }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({ seekTo: async () => undefined, play: () => undefined }),
}));
jest.mock('expo-video', () => ({}));
jest.mock('expo-local-authentication', () => ({ hasHardwareAsync: async () => false }));
// Nothing is laid out here, so the lists are told a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(700),
    measureFirstChildLayout: sized(700),
    measureItemLayout: sized(100),
  };
});
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

const folder = mkdtempSync(join(tmpdir(), 'retail-crm-native-'));
const PATIENT = { timeout: 20_000 };
let demo, url, token;

beforeAll(async () => {
  const command = join(__dirname, '../../../../dist/server/cli/main.js');
  demo = spawn(process.execPath, [command, 'demo'], { cwd: folder, env: { PORT: '0' } });
  let output = '';
  while (!(url = /Retail CRM is at (\S+)\n/.exec(output)?.[1])) output += await once(demo.stdout, 'data');
});

afterAll(async () => {
  act(() => useSession.setState({ accounts: [], stage: 'signedOut' }));
  demo.kill();
  await once(demo, 'exit');
  rmSync(folder, { recursive: true });
});

const get = async (path: string) =>
  (await require('axios').get(`${url}/api${path}`, { headers: { authorization: `Bearer ${token}` } })).data;
const first = async (path: string) => (await get(path)).items[0];

async function tap(name: string) {
  const button = await screen.findByRole('button', { name }, PATIENT);
  await act(async () => fireEvent.press(button));
}

test('the whole app sells by camera and keyboard scanner, and draws its sections', async () => {
  const complaints = jest.spyOn(console, 'error').mockImplementation();
  renderRouter('./app');
  jest.useRealTimers();
  fireEvent.changeText(await screen.findByLabelText('Server address', {}, PATIENT), url);
  fireEvent.changeText(screen.getByLabelText('Login'), 'admin');
  fireEvent.changeText(screen.getByLabelText('Password'), 'demo-password');
  await tap('Sign in');
  for (const key of ['2', '5', '8', '0', 'Continue']) await tap(key);
  token = useSession.getState().accounts[0].token;

  const branch = await first('/branches');
  const product = (await get(`/products?branchId=${branch.id}`)).items.find(
    ({ barcode, unit }) => barcode && unit === 'piece',
  );
  fireEvent.press(await screen.findByRole('tab', { name: 'Sales' }, PATIENT));
  await tap('Open shift');
  await screen.findAllByText(/^Stock/, {}, PATIENT);

  const wedge = screen.getByTestId('keyboard-scanner', { includeHiddenElements: true });
  await act(async () => wedge.props.onSubmitEditing({ nativeEvent: { text: product.barcode } }));
  await tap('Scan');
  const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView' as never));
  const read = { type: 'ean13', data: product.barcode, raw: Platform.OS === 'android' ? product.barcode : undefined };
  await act(async () => [read, read, read].forEach(camera.props.onBarcodeScanned));
  await tap('Done');
  await tap('Pay');
  await tap('Card');
  await screen.findByText('Paid', {}, PATIENT);

  const shift = await waitFor(async () => (await first('/shifts?status=open')).id, PATIENT);
  await waitFor(
    async () =>
      expect((await first(`/sales?shiftId=${shift}`))?.lines).toMatchObject([{ productId: product.id, qty: 2 }]),
    PATIENT,
  );

  const details = [
    `/shifts/${(await first('/shifts?status=submitted')).id}`,
    `/sales/${(await first(`/sales?shiftId=${shift}`)).id}`,
    `/debts/${(await first(`/debts?branchId=${branch.id}`)).id}`,
    `/catalog/${product.id}`,
    `/fleet/${(await first('/fleet/drivers')).driverId}`,
  ];
  const sections =
    'cash debts tasks receipts review shifts catalog cash-categories branches staff analytics payroll kpi chat notifications fleet payme cameras sync settings';
  // All the sections take minutes, so they are left to `npm run test:deep`.
  const paths = process.env.SWEEP
    ? [...sections.split(' ').map((name) => `/${name}`), ...details]
    : ['/cash', details[0]];
  for (const path of paths) {
    await act(async () => router.navigate(path));
    await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0), PATIENT);
    expect([path, screen.queryAllByText('Retry').length, screen.queryAllByRole('heading').length > 0]).toEqual([
      path,
      0,
      true,
    ]);
    await act(async () => router.back());
  }
  // A real server answers when it likes, so updates outside act() are expected.
  expect(complaints.mock.calls.filter(([message]) => !String(message).includes('act('))).toEqual([]);
}, 300_000);
