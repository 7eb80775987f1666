import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { createDateFormat, type DateFormat } from '../i18n/dateFormat';
import { subscribeToForeground } from '../lib/foreground';
import { getLocalDate, getStartOfMinute, MINUTE_MS } from '../lib/time';
import { useRequiredContext } from '../lib/useRequiredContext';
import { useServices } from '../services/ServicesContext';
import { useStoreSelector } from './SessionContext';

export interface Clock extends DateFormat {
  /** The instant at which the current minute started. */
  now: string;
  today: string;
  /** The account's time zone, in which all dates and times are shown. */
  timeZone: string;
  deviceTimeZone: string;
  firstWeekday: number;
}

const ClockContext = createContext<Clock | null>(null);

export function useClock(): Clock {
  return useRequiredContext(ClockContext, 'ClockContext');
}

export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const { getCurrentTime, getDeviceLocale } = useServices();
  const timeZone = useStoreSelector((state) => state.account.timeZone);
  const [currentTime, setCurrentTime] = useState(getCurrentTime);

  useEffect(() => {
    const refreshTime = (): void => setCurrentTime(getCurrentTime());
    const timer = setTimeout(refreshTime, MINUTE_MS - (currentTime.getTime() % MINUTE_MS));
    const unsubscribe = subscribeToForeground(refreshTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [currentTime, getCurrentTime]);

  const clock = useMemo(() => {
    const { timeZone: deviceTimeZone, uses24HourClock, firstWeekday } = getDeviceLocale();
    const now = getStartOfMinute(currentTime);
    const today = getLocalDate(now, timeZone);
    return {
      now,
      today,
      timeZone,
      deviceTimeZone,
      firstWeekday,
      ...createDateFormat(today, timeZone, uses24HourClock),
    };
  }, [currentTime, getDeviceLocale, timeZone]);

  return <ClockContext value={clock}>{children}</ClockContext>;
}
