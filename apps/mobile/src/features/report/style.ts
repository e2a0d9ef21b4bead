import type { Palette } from '../../ui/palette';

export const reportStyle = (colors: Palette): string => `
  @page {
    size: A4;
    margin: 12mm 12mm 14mm;
    @top-center { content: ''; }
    @bottom-center { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: ${colors.muted}; }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    color: ${colors.ink};
    font: 12px/1.4 ui-rounded, Nunito, system-ui, 'PingFang SC', 'Noto Sans CJK SC', 'Microsoft YaHei', sans-serif;
    padding: 0 2px;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header { display: flex; align-items: center; gap: 16px; padding: 8px 16px 8px 24px; border-radius: 20px; background: ${colors.accentSoft}; }
  .heading { flex: 1; }
  .brand { color: ${colors.accent}; font-weight: 700; }
  h1 { font-size: 28px; line-height: 1.25; }
  h2 { margin-bottom: 6px; font-size: 14px; page-break-after: avoid; }
  .dates { font-size: 15px; }
  .pet { max-width: 180px; text-align: right; }
  .pet b { display: block; font-size: 15px; }
  .row { display: flex; gap: 12px; page-break-inside: avoid; }
  .row > * { flex: 1; min-width: 0; }
  section { margin-top: 12px; padding: 12px 16px; border: 1px solid ${colors.line}; border-radius: 16px; page-break-inside: avoid; box-decoration-break: clone; }
  .tile { padding: 10px 14px; }
  .tile b { display: block; font-size: 19px; }
  .note, .legend, footer { color: ${colors.muted}; font-size: 10.5px; }
  .legend { text-align: center; }
  .legend span { display: inline-block; margin: 0 6px; }
  .picture { display: block; width: 100%; overflow: visible; }
  .picture text { fill: ${colors.muted}; font-size: 10px; }
  .picture .value { fill: ${colors.ink}; font-weight: 700; }
  .meter { display: block; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { page-break-inside: avoid; }
  td { padding: 3px 0; }
  td + td { padding-left: 12px; }
  .bar { width: 36%; }
  .figure { width: 124px; font-weight: 700; text-align: right; }
  footer { margin-top: 10px; text-align: center; }
`;
