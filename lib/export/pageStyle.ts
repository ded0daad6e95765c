import { PAGE_COLORS } from './pageTheme';

/** A4. */
export const PAGE_WIDTH_PT = 595;
export const PAGE_HEIGHT_PT = 842;
export const PAGE_MARGIN_PT = 50;

/** Uses no background colours, which the iOS print formatter drops. */
export const PAGE_STYLE = `
@page { size: A4; margin: ${PAGE_MARGIN_PT}pt; }
body {
  margin: 0; color: ${PAGE_COLORS.foreground}; word-break: keep-all; overflow-wrap: anywhere;
  font: 10.5pt/1.6 -apple-system, 'Apple SD Gothic Neo', Roboto, 'Noto Sans CJK KR', sans-serif;
}
header { padding-bottom: 10pt; margin-bottom: 12pt; border-bottom: 2pt solid ${PAGE_COLORS.accent}; }
header p { color: ${PAGE_COLORS.muted}; font-size: 9.5pt; margin: 0; }
h1 { font-size: 20pt; line-height: 1.35; margin: 0 0 6pt; }
h2 { font-size: 13pt; color: ${PAGE_COLORS['accent-text']}; margin: 18pt 0 5pt; }
h3 { font-size: 11pt; margin: 10pt 0 3pt; }
h2, h3 { break-after: avoid; }
p { margin: 0 0 3pt; }
a { color: ${PAGE_COLORS['accent-text']}; }
hr { border: 0; border-top: 1px solid ${PAGE_COLORS.border}; margin: 10pt 0; }
code { font-size: 9.5pt; white-space: pre-wrap; }
time { color: ${PAGE_COLORS.muted}; font-size: 8.5pt; font-weight: normal; white-space: nowrap; }
.item { padding-left: 20pt; text-indent: -20pt; }
.marker { display: inline-block; min-width: 20pt; text-indent: 0; text-align: center; }
.spaced { margin-top: 8pt; }
h2 + .spaced { margin-top: 0; }
blockquote { margin: 0; padding-left: 8pt; border-left: 2pt solid ${PAGE_COLORS.border}; color: ${PAGE_COLORS.muted}; }
`;
