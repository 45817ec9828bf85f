type BackListener = () => boolean | null | undefined;

const listeners: BackListener[] = [];

/** Android's Back button: the newest listener runs first, and the first to return true handles it. */
export const fakeBackHandler = {
  addEventListener(_eventName: string, listener: BackListener) {
    listeners.unshift(listener);
    return { remove: () => void listeners.splice(listeners.indexOf(listener), 1) };
  },
  exitApp: () => undefined,
  press: () => [...listeners].some((listener) => listener()),
};
