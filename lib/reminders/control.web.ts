// A browser cannot watch regions. Settings says so, and offers no switch.

export const registerReminders = () => undefined;

export const attendReminders = () => () => undefined;
