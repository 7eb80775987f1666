export const expoDeviceCalendar = {};
