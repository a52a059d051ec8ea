import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_SETTINGS, NO_ENTITLEMENT } from '@space-visitors/domain';
import { File } from 'expo-file-system';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState, Platform } from 'react-native';
import { i18n } from '@/i18n';
import { entitlementService } from '@/services/entitlementService';
import { stores } from '@/store';
import { mail, notifications, viewShot } from './nativeModules';

jest.requireMock('react-native-reanimated').useFrameCallback = () => ({ setActive() {} });
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));

const TIGER = '3485806';
const PNG = 'iVBORw0KGgo=';
const appStateListeners = new Set();
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const { scheduled } = notifications;

async function press(testID) {
  fireEvent.press(await screen.findByTestId(testID));
  await wait(600);
}

async function passGate() {
  const question = await screen.findByTestId('gate-question');
  const [teen, factor] = question.children.join('').split('×').map(Number);
  for (const digit of String(teen * factor)) await press(`gate-key-${digit}`);
  await press('gate-submit');
}

async function launchAt(initialUrl) {
  renderRouter('./src/app', { initialUrl });
  await passGate();
}

async function leaveFor(ms) {
  for (const state of ['background', 'active']) {
    await act(async () => appStateListeners.forEach((listener) => listener(state)));
    await wait(ms);
  }
}

beforeEach(async () => {
  jest.clearAllMocks();
  global.fetch = () => Promise.reject(new Error('offline'));
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await stores.openSave();
  await stores.changeSettings({ ...DEFAULT_SETTINGS, language: 'en' });
});

test('8. Postcard', async () => {
  await launchAt(`/grown-ups/postcard/${TIGER}`);
  fireEvent.changeText(await screen.findByTestId('postcard-message'), '<i>Hello</i> & love 🐯');
  viewShot.draw(screen.getByTestId('postcard-card'), PNG);
  await press('postcard-send');
  expect(mail.composeAsync).toHaveBeenCalledWith({
    subject: expect.stringMatching(/^A space postcard: \w+ the Tiger$/),
    body: '<i>Hello</i> & love 🐯',
    isHtml: false,
    attachments: [expect.stringMatching(/^file:.*space-postcard\.png$/)],
  });
  expect(screen.getByTestId('postcard-note')).not.toHaveTextContent(/sent/i);
  expect(JSON.stringify(AsyncStorage.setItem.mock.calls)).not.toContain('Hello');

  const picture = new File(mail.composeAsync.mock.calls[0][0].attachments[0]);
  expect(await picture.base64()).toBe(PNG);
  await press('back');
  expect(picture.exists).toBe(false);
});

test('with no mail account, the postcard says so and keeps the draft', async () => {
  mail.isAvailableAsync.mockResolvedValueOnce(false);
  await launchAt(`/grown-ups/postcard/${TIGER}`);
  fireEvent.changeText(await screen.findByTestId('postcard-message'), 'Keep me');
  await press('postcard-send');
  expect(screen.getByTestId('postcard-note')).toHaveTextContent(/no mail account/);
  expect(mail.composeAsync).not.toHaveBeenCalled();
  expect(screen.getByTestId('postcard-message')).toHaveDisplayValue('Keep me');
});

test('a postcard whose picture cannot be taken opens no mail, and can be tried again', async () => {
  await launchAt(`/grown-ups/postcard/${TIGER}`);
  await press('postcard-send');
  expect(screen.getByTestId('postcard-note')).toHaveTextContent(i18n.t('grownUps.postcard.failed'));
  expect(mail.composeAsync).not.toHaveBeenCalled();
  viewShot.draw(screen.getByTestId('postcard-card'), PNG);
  await press('postcard-send');
  expect(mail.composeAsync).toHaveBeenCalledTimes(1);
});

test('12. Reminders denied', async () => {
  notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await launchAt('/grown-ups');
  await press('reminder-switch');
  expect(screen.getByTestId('reminder-switch')).not.toBeChecked();
  expect(screen.getByTestId('reminder-note')).toHaveTextContent(/Allow notifications in your device settings/);
  expect(scheduled()).toEqual([]);
  const [asked] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
  const channelsBefore = notifications.setNotificationChannelAsync.mock.invocationCallOrder.filter((at) => at < asked);
  expect(channelsBefore).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('there is one reminder, however the time and language change and the app restarts', async () => {
  await launchAt('/grown-ups');
  await press('reminder-switch');
  for (const step of ['hour-later', 'hour-later', 'minutes-earlier'])
    fireEvent.press(screen.getByTestId(`reminder-${step}`));
  await press('language-de');
  const reminder = expect.objectContaining({
    content: { title: 'Besuch aus dem All', body: expect.stringContaining('Geschichte') },
    trigger: expect.objectContaining({ type: 'daily', hour: 19, minute: 55 }),
  });
  expect(scheduled()).toEqual([reminder]);

  screen.unmount();
  await launchAt('/grown-ups');
  expect(scheduled()).toEqual([reminder]);
  await press('reminder-switch');
  expect(scheduled()).toEqual([]);
});

test('a permission taken back in the device settings turns the reminder off', async () => {
  await launchAt('/grown-ups');
  await press('reminder-switch');
  await wait(5000);
  notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await leaveFor(1000);
  await passGate();
  expect(screen.getByTestId('reminder-switch')).not.toBeChecked();
  expect(screen.getByTestId('reminder-note')).toHaveTextContent(/device settings/);
  expect(scheduled()).toEqual([]);
});

test('the switch and the time show what is scheduled, whichever call to the device fails', async () => {
  const failOnce = (call) => notifications[call].mockRejectedValueOnce(new Error('Refused'));
  async function expectReminderAtSix() {
    expect(screen.getByTestId('reminder-switch')).toBeChecked();
    expect(screen.getByTestId('reminder-time')).toHaveTextContent(/^(6|18):00/);
    expect(screen.getByTestId('reminder-note')).toHaveTextContent(/could not be changed/);
    expect(scheduled()).toMatchObject([{ trigger: { hour: 18 } }]);
  }
  await launchAt('/grown-ups');
  await press('reminder-switch');
  for (const [call, control] of [
    ['getPermissionsAsync', 'reminder-hour-later'],
    ['scheduleNotificationAsync', 'reminder-hour-later'],
    ['cancelAllScheduledNotificationsAsync', 'reminder-switch'],
  ]) {
    failOnce(call);
    await press(control);
    await expectReminderAtSix();
  }
});

test('a phone leaves a message as it is being typed, and sends none over the limit', async () => {
  await launchAt(`/grown-ups/postcard/${TIGER}`);
  const full = 'あ'.repeat(78);
  fireEvent.changeText(await screen.findByTestId('postcard-message'), `${full}うちゅう`);
  expect(screen.getByTestId('postcard-message')).toHaveDisplayValue(`${full}うちゅう`);
  expect(screen.getByTestId('postcard-too-long')).toHaveTextContent(/80 characters/);
  expect(screen.getByTestId('postcard-send')).toBeDisabled();
  fireEvent.changeText(screen.getByTestId('postcard-message'), `${full}宇宙`);
  viewShot.draw(screen.getByTestId('postcard-card'), PNG);
  await press('postcard-send');
  expect(mail.composeAsync.mock.calls[0][0].body).toBe(`${full}宇宙`);
});

test('the pass outlasts a short visit to NASA’s page, but not a long one', async () => {
  await launchAt(`/grown-ups/facts/${TIGER}`);
  expect(await screen.findByTestId('facts-practice')).toBeTruthy();
  await press('nasa-link');
  expect(openBrowserAsync.mock.calls[0][0]).toBe(`https://ssd.jpl.nasa.gov/tools/sbdb_lookup.html#/?sstr=${TIGER}`);
  await leaveFor(60_000);
  await press('nasa-link');
  await leaveFor(11 * 60_000);
  expect(screen.queryByTestId('facts-screen')).toBeNull();
  expect(screen.getByTestId('gate-question')).toBeTruthy();
});

test('Restore brings back a plan that the app’s cache has lost', async () => {
  await launchAt('/grown-ups');
  await entitlementService.purchase('yearly');
  act(() => stores.useEntitlement.setState(NO_ENTITLEMENT, true));
  expect(screen.getByTestId('plan-status')).toHaveTextContent('Free');
  await press('plan-restore');
  expect(screen.getByTestId('plan-status')).toHaveTextContent('Plus, yearly');
});

test('a change of plan is refused while the store’s record cannot be read, and the year stays', async () => {
  const KEY = 'space-visitors-store/purchases';
  await AsyncStorage.removeItem(KEY);
  await stores.purchase('yearly');
  const year = stores.useEntitlement.getState();

  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Unreadable'));
  await expect(entitlementService.purchase('monthly')).rejects.toThrow('Unreadable');
  await AsyncStorage.setItem(KEY, '{"plus": tr');
  expect(await stores.purchase('monthly')).toBe(false);
  expect(stores.useEntitlement.getState()).toEqual(year);
});
