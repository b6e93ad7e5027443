// Default widget colors, which follow the background that a widget is drawn on.
const lightPalette = {
  card: '#f8fafc',
  border: '#cbd5e1',
  field: '#ffffff',
  text: '#111c30',
  value: '#1e3a5f',
  caption: '#52627a',
  primary: '#1e3a5f',
  fill: '#3a6ba3',
  track: '#dbe2ea',
  idle: '#94a3b8',
  hatch: '#64748b',
  warning: '#f59e0b',
  danger: '#dc2626',
  info: '#3b82f6',
  series1: '#3a6ba3',
  series2: '#0f9f9a',
  series3: '#8b5cf6',
  series4: '#64748b',
};

export type Palette = typeof lightPalette;

const darkPalette: Palette = {
  card: '#162032',
  border: '#2b3a52',
  field: '#0b1220',
  text: '#f1f5f9',
  value: '#e2e8f0',
  caption: '#94a3b8',
  primary: '#7ba8de',
  fill: '#5b8cc9',
  track: '#26344a',
  idle: '#51627d',
  hatch: '#8293ad',
  warning: '#fbbf24',
  danger: '#f87171',
  info: '#60a5fa',
  series1: '#5b8cc9',
  series2: '#14b8a6',
  series3: '#a78bfa',
  series4: '#cbd5e1',
};

const MIN_TEXT_CONTRAST = 4.5;
/** Black and white have the same contrast on a color of this luminance. */
const MIDDLE_LUMINANCE = 0.18;

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function calculateLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(color).map((channel) =>
    channel <= 10 ? channel / 3294.6 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function calculateContrast(first: string, second: string): number {
  const ratio = (calculateLuminance(first) + 0.05) / (calculateLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export function isDarkColor(color: string): boolean {
  return calculateLuminance(color) < MIDDLE_LUMINANCE;
}

export function selectPalette(background: string): Palette {
  return isDarkColor(background) ? darkPalette : lightPalette;
}

/** White or near black, whichever reads better on background. */
export function selectTextColor(background: string): string {
  return isDarkColor(background) ? '#ffffff' : '#04080f';
}

/** fraction 0 gives first and 1 gives second. */
export function mixColors(first: string, second: string, fraction: number): string {
  const secondChannels = parseChannels(second);
  const channels = parseChannels(first).map((channel, index) =>
    Math.round(channel + ((secondChannels[index] ?? 0) - channel) * fraction),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Darkens or lightens color just enough to be read as text on background. */
export function ensureContrast(color: string, background: string): string {
  const target = isDarkColor(background) ? '#ffffff' : '#000000';
  for (let percent = 0; percent < 100; percent += 10) {
    const candidate = mixColors(color, target, percent / 100);
    if (calculateContrast(candidate, background) >= MIN_TEXT_CONTRAST) return candidate;
  }
  return target;
}
