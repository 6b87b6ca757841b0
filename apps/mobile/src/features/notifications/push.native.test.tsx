import notifee, { EventType } from '@notifee/react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, Platform } from 'react-native';
import { api } from '@/services/api';
import { queryClient } from '@/services/queries';
import { useSession } from '@/services/session';
import { PushHost } from './components/PushHost';
import { useOpenTapped } from './hooks/useOpenTapped';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('@/services/api', () => ({ api: jest.fn() }));
jest.mock('@/services/till', () => ({ till: { refresh: jest.fn() } }));

const onBackgroundEvent = jest.mocked(notifee.onBackgroundEvent).mock.calls[0][0];
const news = (id: string, reason: string) => ({
  id,
  type: 'shift_rejected',
  refId: 'shift-1',
  read: false,
  params: { branch: 'Chilonzor', reason },
});
const tapped = { id: 'new', data: { href: '/shifts/shift-1' } };
const press = { type: EventType.PRESS, detail: { notification: tapped } };

let feed;

function Unlocked() {
  useOpenTapped();
  return null;
}

function App() {
  const isUnlocked = useSession(({ stage }) => stage === 'ready');
  return (
    <QueryClientProvider client={queryClient}>
      <PushHost />
      {isUnlocked && <Unlocked />}
    </QueryClientProvider>
  );
}

async function start(stage: string) {
  useSession.setState({ stage, user: { id: 'dilnoza' } });
  render(<App />);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

const poll = () => act(() => jest.advanceTimersByTimeAsync(10_000));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  feed = [news('old', 'Yesterday')];
  jest.mocked(api).mockImplementation(async () => ({ items: feed, unread: feed.length }));
  jest.mocked(notifee.onForegroundEvent).mockReturnValue(() => undefined);
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});
afterEach(() => queryClient.clear());

test('a new item of the feed is shown once, as plain text, and an old one is not', async () => {
  await start('ready');
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  feed = [news('new', '<b>Recount</b>'), ...feed];
  await poll();
  await poll();

  const reason = Platform.OS === 'android' ? '&lt;b>Recount&lt;/b>' : '<b>Recount</b>';
  const [{ id: channelId }] = jest.mocked(notifee.createChannel).mock.calls[0];
  expect(jest.mocked(notifee.displayNotification).mock.calls).toEqual([
    [
      {
        ...tapped,
        body: `Your report at Chilonzor was rejected: ${reason}`,
        android: { channelId, pressAction: { id: 'default' } },
      },
    ],
  ]);
});

test('a tap opens the report and marks the news as read; a dismissal does neither', async () => {
  await start('ready');
  const [[onForegroundEvent]] = jest.mocked(notifee.onForegroundEvent).mock.calls;
  await act(async () => onForegroundEvent({ ...press, type: EventType.DISMISSED }));
  expect(router.push).not.toHaveBeenCalled();

  await act(async () => onForegroundEvent(press));
  expect(jest.mocked(router.push).mock.calls).toEqual([['/shifts/shift-1']]);
  expect(api).toHaveBeenCalledWith(expect.objectContaining({ path: '/notifications/read' }), {
    body: { ids: ['new'] },
  });
});

test('a tap on a locked phone waits for the PIN', async () => {
  await start('locked');
  await act(() => onBackgroundEvent(press));
  expect(router.push).not.toHaveBeenCalled();
  await act(async () => useSession.setState({ stage: 'ready' }));
  expect(router.push).toHaveBeenCalledWith('/shifts/shift-1');
});

test('the tap that started the app is asked for on Android only', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({ notification: tapped });
  await start('ready');
  expect(router.push).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test("the next user of the phone gets neither the last one's tray nor her tap", async () => {
  await start('locked');
  await act(() => onBackgroundEvent(press));
  await act(async () => useSession.setState({ user: { id: 'aziz' } }));
  await act(async () => useSession.setState({ stage: 'ready' }));
  await waitFor(() => expect(notifee.cancelDisplayedNotifications).toHaveBeenCalled());
  expect(router.push).not.toHaveBeenCalled();
});
