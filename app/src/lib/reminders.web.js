/** A browser cannot schedule a notification. The inbox tells of due tasks there. */
export const CAN_REMIND = false;
export function setReminders() {}
export function clearReminders() {}
export function onReminderTapped() {}
