import type Ionicons from '@expo/vector-icons/Ionicons';

/** Even-odd SVG paths on a 24 × 24 grid, for the subjects that Ionicons lacks. */
export const CUSTOM_ICON_PATHS = {
  'fuel-pump':
    'M6 2h7a2.5 2.5 0 0 1 2.5 2.5V11h.5a2.5 2.5 0 0 1 2.5 2.5v3.2a.8.8 0 0 0 1.6 0v-6.2a2.2 2.2 0 0 1-1.6-2.1V7.1l-1.6-1.6 1.2-1.2 3 3c.45.45.7 1.05.7 1.7v7.7a2.5 2.5 0 0 1-5 0v-3.2a.8.8 0 0 0-.8-.8h-.5V20h.2a1 1 0 0 1 0 2H3.3a1 1 0 0 1 0-2h.2V4.5A2.5 2.5 0 0 1 6 2Zm.8 2.5a.8.8 0 0 0-.8.8v3.9c0 .45.35.8.8.8h5.4a.8.8 0 0 0 .8-.8V5.3a.8.8 0 0 0-.8-.8Z',
  tent: 'M11.13 3.5a1 1 0 0 1 1.74 0L21.6 19h.4a1 1 0 0 1 0 2H2a1 1 0 0 1 0-2h.4ZM12 11.5 8.2 19h7.6Z',
  coach:
    'M3.5 5H6v-.5a1 1 0 0 1 1-1h3a1 1 0 0 1 1 1V5h7.3a3 3 0 0 1 2.85 2.05l1.6 4.8c.17.5.25 1.03.25 1.57V16a1.5 1.5 0 0 1-1.5 1.5h-.7a3.3 3.3 0 0 0-6.6 0H9.8a3.3 3.3 0 0 0-6.6 0h-.7A1.5 1.5 0 0 1 1 16V7.5A2.5 2.5 0 0 1 3.5 5Zm0 3v3.5h4.3V8Zm5.8 0v3.5h4.3V8Zm6.3 0v4h5.2l-1.35-4ZM6.5 15.3a2.3 2.3 0 1 0 0 4.6 2.3 2.3 0 0 0 0-4.6Zm11 0a2.3 2.3 0 1 0 0 4.6 2.3 2.3 0 0 0 0-4.6Z',
} as const;

export type CustomIconName = keyof typeof CUSTOM_ICON_PATHS;
export type IconName = keyof typeof Ionicons.glyphMap | CustomIconName;
