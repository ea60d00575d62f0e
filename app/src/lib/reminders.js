import * as Notifications from 'expo-notifications';

export const CAN_REMIND = true;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

let hasAsked = false;

/** Asks when there is first something to remind of. Android says "denied" before anyone was asked, so `status` cannot tell. */
async function isAllowed() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || hasAsked) return granted;
  hasAsked = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function schedule(reminders) {
  const scheduled = (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  const unwanted = scheduled.filter((id) => !reminders.some((reminder) => reminder.id === id));
  for (const id of unwanted) await Notifications.cancelScheduledNotificationAsync(id);

  const missing = reminders.filter(({ id }) => !scheduled.includes(id));
  if (missing.length === 0 || !(await isAllowed())) return;
  for (const { id, at, ...content } of missing) {
    const trigger = { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at };
    await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
  }
}

let latest = Promise.resolve();

/** Makes the phone's own notifications match `{ id, at, title, body, data }` entries. Calls take turns. */
export function setReminders(reminders) {
  latest = Promise.allSettled([latest.then(() => schedule(reminders))]);
}

/** Also takes the ones already shown, which name customers, out of the tray. */
export function clearReminders() {
  setReminders([]);
  latest = Promise.allSettled([latest.then(Notifications.dismissAllNotificationsAsync)]);
}

/** Calls `listener(data)` for a tapped reminder, also one that started the app. Gives the function that stops it. */
export function onReminderTapped(listener) {
  function handle(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
