/** Green is done or paid, amber pending or underway, red an error, and violet open. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'open' | 'neutral';

interface ToneColours {
  /** For stripes, bars and dots, never for text. */
  solid: string;
  /** Reaches 4.5:1 on the page, a card and the tint. */
  text: string;
  tint: string;
}

export interface Theme {
  isDark: boolean;
  colours: typeof lightColours;
  tones: Record<Tone, ToneColours>;
  shadow: string;
}

const lightColours = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  border: '#E5E7EB',
  outline: '#D1D5DB',
  heading: '#111827',
  body: '#4B5563',
  secondary: '#6B7280',
  primaryFill: '#2563EB',
  successFill: '#047857',
  dangerFill: '#DC2626',
  onFill: '#FFFFFF',
  toast: '#111827',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export const lightTheme: Theme = {
  isDark: false,
  colours: lightColours,
  tones: {
    primary: { solid: '#2563EB', text: '#2563EB', tint: '#EFF6FF' },
    success: { solid: '#10B981', text: '#047857', tint: '#E6F8F1' },
    warning: { solid: '#F59E0B', text: '#B45309', tint: '#FEF5E7' },
    danger: { solid: '#EF4444', text: '#B91C1C', tint: '#FDECEC' },
    open: { solid: '#8B5CF6', text: '#6D28D9', tint: '#F1EBFE' },
    neutral: { solid: '#9CA3AF', text: '#4B5563', tint: '#F3F4F6' },
  },
  shadow: '0 1px 2px rgba(17, 24, 39, 0.06), 0 2px 8px rgba(17, 24, 39, 0.06)',
};

export const darkTheme: Theme = {
  isDark: true,
  colours: {
    ...lightColours,
    page: '#111827',
    card: '#1F2937',
    inset: '#374151',
    border: '#374151',
    outline: '#4B5563',
    heading: '#F9FAFB',
    body: '#D1D5DB',
    secondary: '#9CA3AF',
    toast: '#374151',
  },
  tones: {
    primary: { solid: '#3B82F6', text: '#60A5FA', tint: '#1E3355' },
    success: { solid: '#10B981', text: '#34D399', tint: '#1D3B40' },
    warning: { solid: '#F59E0B', text: '#FBBF24', tint: '#3A3832' },
    danger: { solid: '#EF4444', text: '#F87171', tint: '#392C39' },
    open: { solid: '#8B5CF6', text: '#C4B5FD', tint: '#2D2F4F' },
    neutral: { solid: '#6B7280', text: '#D1D5DB', tint: '#374151' },
  },
  shadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;
export type Space = keyof typeof space;

export const radius = { badge: 6, small: 8, card: 12, feature: 16, chip: 22, sheet: 24 } as const;

export const TOUCH_TARGET = 44;
export const MAX_TEXT_SCALE = 2;
export const contentWidth = { normal: 640, wide: 1080 } as const;
