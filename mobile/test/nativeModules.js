// The native halves of libraries, written from their iOS and Android source. The libraries' own JavaScript runs on them.
import { NativeModules, Platform } from 'react-native';

/** A sound is over as soon as it starts. */
function createAudio() {
  const isAndroid = Platform.OS === 'android';
  const phone = { isSilenced: false, isInCall: false, heard: 0, sessionsEnded: 0, hasStoppedMusic: false };
  let mode = { playsInSilentMode: isAndroid };
  const isMuted = () => phone.isSilenced && !mode.playsInSilentMode;

  class AudioPlayer {
    isAtStart = true;
    isPaused = true;

    constructor(source, _updateInterval, keepsSession) {
      if (!source.uri) throw new Error('A source needs a uri');
      this.keepsSession = isAndroid || keepsSession;
    }
    play() {
      // Android looks at the ringer only here. iOS mutes the session.
      if (isAndroid && isMuted()) return;
      if (!isAndroid && phone.isInCall) throw new Error('Session activation failed');
      phone.hasStoppedMusic ||= mode.interruptionMode !== 'mixWithOthers';
      this.isPaused = false;
      this.playToEnd();
    }
    pause() {
      this.isPaused = true;
      if (!this.keepsSession) phone.sessionsEnded++;
    }
    async seekTo(seconds) {
      this.isAtStart = seconds === 0;
      this.playToEnd();
    }
    playToEnd() {
      if (this.isPaused || !this.isAtStart) return;
      this.isAtStart = false;
      if (isAndroid || !isMuted()) phone.heard++;
      // Android's player is not paused by reaching the end.
      if (!isAndroid) this.pause();
    }
  }

  return {
    AudioPlayer,
    AudioRecorder: class {
      prepareToRecordAsync() {}
    },
    setAudioModeAsync: async (given) => void (mode = given),

    phone,
  };
}

function createViewShot() {
  const pictures = new Map();
  return {
    async captureRef(tag, { format, result }) {
      if (!pictures.has(tag)) throw new Error(`No view found with reactTag: ${tag}`);
      const picture = pictures.get(tag);
      const results = { base64: picture, 'data-uri': `data:image/${format};base64,${picture}` };
      return results[result] ?? `/tmp/ReactNative/capture.${format}`;
    },

    /** The test renderer makes no native views, so this gives a rendered `View` one, which looks like `base64`. */
    draw({ parent: { instance } }, base64) {
      instance._nativeTag = pictures.size + 1;
      pictures.set(instance._nativeTag, base64);
    },
  };
}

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

export const audio = createAudio();
export const viewShot = createViewShot();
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
  ExpoAudio: audio,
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
Object.assign(NativeModules.RNViewShot, viewShot);
