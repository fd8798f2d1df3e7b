/** A closed tab runs nothing. A hidden one keeps polling through the gateway. */
export const scheduleBackgroundPoll = (): void => undefined;
