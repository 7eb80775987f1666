export interface FakeClock {
  getCurrentTime: () => Date;
  /** The clock keeps running from `instant`. */
  setCurrentTime: (instant: string) => void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setCurrentTime(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
  };
}
