// The native halves of Expo's libraries, written from their Swift and Kotlin. The libraries' own JavaScript runs on them.

function createSpeech() {
  const queue = [];
  let module;
  const end = (event) => module.emit(`Exponent.speaking${event}`, { id: queue.shift().id });
  return {
    getVoices: jest.fn(async () => []),
    // A line waits for the one before it.
    speak: jest.fn(async function (id, text) {
      module = this;
      queue.push({ id, text });
    }),
    // A stopped line reports its end after the call has returned.
    async stop() {
      const stopped = queue.splice(0);
      await Promise.resolve();
      for (const { id } of stopped) module.emit('Exponent.speakingStopped', { id });
    },

    saying: () => queue[0]?.text,
    reach(word) {
      const [{ id, text }] = queue;
      module.emit('Exponent.speakingWillSayNextString', { id, charIndex: text.indexOf(word), charLength: word.length });
    },
    finish: () => end('Done'),
    fail: () => end('Error'),
  };
}

/** They are allowed when asked for, and a request replaces the one with its identifier. */
function createNotifications() {
  const requests = new Map();
  return {
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    scheduleNotificationAsync: jest.fn(async (identifier, content, trigger) => {
      requests.set(identifier, { content, trigger });
      return identifier;
    }),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => requests.clear()),

    scheduled: () => [...requests.values()],
  };
}

function createKeepAwake() {
  const tags = new Set();
  return {
    activate: async (tag) => void tags.add(tag),
    deactivate: async (tag) => void tags.delete(tag),

    isAwake: () => tags.size > 0,
  };
}

export const speech = createSpeech();
export const notifications = createNotifications();
export const keepAwake = createKeepAwake();
export const mail = {
  isAvailableAsync: jest.fn(async () => true),
  composeAsync: jest.fn(async () => ({ status: 'sent' })),
};
export const sharing = { shareAsync: jest.fn(async () => {}) };
export const picker = { getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })) };

Object.assign(globalThis.expo.modules, {
  // The preset poses as Expo Go, where libraries behave differently.
  ExpoGo: false,
  ExpoSpeech: speech,
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: notifications,
  ExpoNotificationPermissionsModule: notifications,
  ExpoNotificationScheduler: notifications,
  ExpoKeepAwake: keepAwake,
  ExpoMailComposer: mail,
  ExpoSharing: sharing,
  ExpoDocumentPicker: picker,
});
