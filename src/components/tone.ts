// The colors of each meaning, shared by badges, notices and icon tiles.
import type { Colors } from '../theme/tokens';

export type Tone = 'neutral' | 'info' | 'strong' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, Record<'background' | 'text' | 'dot', keyof Colors>> = {
  neutral: { background: 'inset', text: 'secondaryText', dot: 'secondaryText' },
  info: { background: 'primarySoft', text: 'primary', dot: 'primary' },
  strong: { background: 'primary', text: 'onPrimary', dot: 'onPrimary' },
  success: { background: 'successSoft', text: 'successText', dot: 'success' },
  warning: { background: 'warningSoft', text: 'warningText', dot: 'warning' },
  danger: { background: 'dangerSoft', text: 'dangerText', dot: 'danger' },
};
