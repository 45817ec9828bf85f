import { create } from 'zustand';

import type { CalendarDate } from '@/lib/dates/calendar-date';

/** Set at launch, before any screen renders, and again on foreground and at midnight. */
export const useTodayStore = create<{ today: CalendarDate }>(() => ({ today: '' }));
