/*
 * Stand-ins for the native halves of notifee and the Kotlin module, modelled on their source.
 * Notifee's own JavaScript, with all its validators, runs for real on top of them.
 */

export const EVENT = {
  dismissed: 0,
  press: 1,
  actionPress: 2,
  delivered: 3,
  triggerCreated: 7,
  serviceTaken: 8,
};
const CANCEL_TRIGGERS = 2;

export const SOUND = { soundId: 'marimba', vibrate: true };

export function planned(fields = {}) {
  return {
    id: '2027-01-08T06:30~rule|ring|0',
    at: Date.now() + 3_600_000,
    kind: 'ring',
    serious: false,
    canSnooze: true,
    title: 'Alarm',
    body: '6:30',
    ...fields,
  };
}

/** Lets every promise that can resolve do so. */
export const settle = () => new Promise((resolve) => jest.requireActual('timers').setImmediate(resolve));

function fakeAlarmStream(phone) {
  return {
    ring: jest.fn(async (sound) => void (phone.playing = sound)),
    prolong: jest.fn(async () => phone.playing !== null),
    async silence() {
      const wasPlaying = phone.playing !== null;
      phone.playing = null;
      return wasPlaying;
    },
    preview: jest.fn(async () => {}),
    endPreview: jest.fn(async () => {}),
    createChannel: async (id, name, sound, vibration) =>
      void phone.channels.set(id, { id, name, sound, vibration: vibration !== null, usage: 'alarm' }),
    holdOverLockScreen: jest.fn(async () => {}),
    updateLockScreen: jest.fn(async () => {}),
    reviveJavaScript: jest.fn(async () => {}),
    status: async () => phone.status,
    openFullScreenSettings: async () => void phone.opened.push('full screen'),
  };
}

function fakeNotifee(phone) {
  const opens = (page) => async () => void phone.opened.push(page);
  const createChannel = async (channel) =>
    void phone.channels.set(channel.id, { ...channel, usage: 'notification' });
  return {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    createChannel,
    createChannels: async (channels) => channels.forEach(createChannel),
    getChannels: async () => [...phone.channels.values()],
    setNotificationCategories: async (categories) => void (phone.categories = categories),
    getNotificationSettings: async () => phone.settings,
    requestPermission: jest.fn(async () => phone.settings),
    async createTriggerNotification(notification, trigger) {
      phone.pending.set(notification.id, { notification, trigger });
      phone.emit(EVENT.triggerCreated, notification);
    },
    displayNotification: async (notification) => phone.display(notification),
    getTriggerNotificationIds: async () => [...phone.pending.keys()],
    getDisplayedNotifications: async () =>
      [...phone.displayed].map(([id, notification]) => ({ id, notification })),
    cancelTriggerNotificationsWithIds: async ([id]) => void phone.pending.delete(id),
    cancelDisplayedNotification: async (id) => void phone.displayed.delete(id),
    async cancelAllNotificationsWithIds([id], which) {
      if (which === CANCEL_TRIGGERS) phone.pending.delete(id);
      else if (id !== phone.service) phone.displayed.delete(id);
    },
    stopForegroundService: async () => phone.endService(),
    isBatteryOptimizationEnabled: async () => phone.battery.optimized,
    getPowerManagerInfo: async () => phone.battery,
    openNotificationSettings: opens('notifications'),
    openAlarmPermissionSettings: opens('exact alarms'),
    openBatteryOptimizationSettings: opens('battery optimization'),
    openPowerManagerSettings: opens('power manager'),
  };
}

/** Loads the adapters afresh, as a new process on the given platform would. */
export function boot(platform, { kotlin = platform === 'android', version = 35 } = {}) {
  jest.resetModules();
  const rn = jest.requireActual('react-native');

  const phone = {
    rn,
    tasks: new Map(),
    pending: new Map(),
    displayed: new Map(),
    channels: new Map(),
    categories: [],
    opened: [],
    service: null,
    runningServiceTasks: 0,
    refusesService: false,
    playing: null,
    settings: { authorizationStatus: 1, android: { alarm: 1 }, ios: { sound: 1, criticalAlert: -1 } },
    status: { alarmVolume: 0.5, fullScreen: true, backgroundRestricted: false },
    battery: { optimized: true, manufacturer: 'Google', activity: null },

    load: (path) => jest.requireActual(`@/services/native/${path}`),
    emit(type, notification, button, { foreground = false } = {}) {
      const event = { type, detail: { notification, pressAction: button && { id: button } } };
      const name = 'app.notifee.notification-event';
      if (foreground) return rn.DeviceEventEmitter.emit(name, event);
      if (platform === 'ios') return rn.DeviceEventEmitter.emit(`${name}-background`, event);
      return phone.tasks.get(name)()(event);
    },
    endService() {
      phone.displayed.delete(phone.service);
      phone.service = null;
    },
    async startService(notification) {
      phone.service = notification.id;
      phone.runningServiceTasks++;
      await phone.tasks.get('app.notifee.foreground-service-headless-task')()({ notification });
      phone.runningServiceTasks--;
      phone.endService();
    },
    display(notification) {
      const wantsService = notification.android?.asForegroundService;
      if (wantsService && phone.refusesService) throw new Error('ForegroundServiceStartNotAllowedException');
      const dropped = wantsService && phone.service !== null && phone.service !== notification.id;
      if (!dropped && phone.settings.authorizationStatus === 1)
        phone.displayed.set(notification.id, notification);
      phone.emit(EVENT.delivered, notification);
      if (dropped) phone.emit(EVENT.serviceTaken, notification);
      else if (wantsService && phone.service === null) phone.startService(notification);
    },
    async fire(id) {
      phone.display(phone.pending.get(id).notification);
      phone.pending.delete(id);
      await settle();
    },
    /** Everything that is making a sound: the player, and notifications by id. */
    sounding() {
      const looping = [...phone.displayed.values()].filter(
        ({ android }) => android.loopSound && phone.channels.get(android.channelId).sound,
      );
      return [...(phone.playing ? ['player'] : []), ...looping.map(({ id }) => id)];
    },
  };

  Object.defineProperties(rn.Platform, { OS: { value: platform }, Version: { value: version } });
  jest.doMock('react-native/Libraries/ReactNative/AppRegistry', () => ({
    AppRegistry: { registerHeadlessTask: (name, provider) => phone.tasks.set(name, provider) },
  }));
  rn.Linking.openSettings = async () => void phone.opened.push('app');
  rn.Linking.sendIntent = async (action) => void phone.opened.push(action);

  const notifee = fakeNotifee(phone);
  rn.NativeModules.NotifeeApiModule = notifee;
  const stream = kotlin ? fakeAlarmStream(phone) : null;
  jest.doMock('expo', () => ({ requireOptionalNativeModule: () => stream }));

  const listener = jest.fn(async () => {});
  phone.load('notifee/events').listenToNotifications(listener);
  const notifier =
    platform === 'android'
      ? phone.load('notifee/android-notifier').createAndroidNotifier()
      : phone.load('notifee/ios-notifier').createIosNotifier();

  return Object.assign(phone, { notifee, stream, listener, notifier });
}
