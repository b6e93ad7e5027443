// Which arrangement of tools and panes a window has room for.

/** portrait: a bottom sheet. landscape: one side pane. tablet: two fixed side panes. */
export type DesignerLayout = 'portrait' | 'landscape' | 'tablet';

export const TOOLBAR_HEIGHT = 60;
export const SIDE_DOCK_WIDTHS = { landscape: 344, tablet: 380 } as const;

const MIN_TABLET_WINDOW = { width: 1000, height: 600 };

export function selectLayout({ width, height }: { width: number; height: number }): DesignerLayout {
  if (width >= MIN_TABLET_WINDOW.width && height >= MIN_TABLET_WINDOW.height) return 'tablet';
  return width > height ? 'landscape' : 'portrait';
}
