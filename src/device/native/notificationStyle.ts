/** An Android drawable resource. */
export const NOTIFICATION_ICON_NAME = 'ic_notification';
export const NOTIFICATION_COLOR = '#1D4ED8';
