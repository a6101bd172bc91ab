import { lightColors as colors } from '../../theme/colors';

export default `
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    width: 686px; /* A4 less its margins; paginateEntries depends on it. */
    color: ${colors.textPrimary};
    font: 12.5px/1.4 -apple-system, Roboto, Inter, 'Helvetica Neue', Arial, sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  h1 { font-size: 30px; line-height: 1.15; letter-spacing: -0.5px; }
  h2 { margin: 22px 0 8px; font-size: 16px; break-after: avoid; }
  .secondary { color: ${colors.textSecondary}; }
  .label, th { font-size: 10px; font-weight: 700; letter-spacing: 0.5px; text-transform: uppercase; }

  .masthead { display: flex; align-items: center; gap: 8px; margin-bottom: 14px; }
  .masthead svg { width: 28px; height: 28px; }
  .masthead strong { flex: 1; font-size: 18px; }
  .hero {
    display: flex; align-items: center; justify-content: space-between; gap: 16px;
    padding: 22px; border-radius: 16px; color: ${colors.white}; background: ${colors.surfaceInverse};
  }
  .hero .label { margin-bottom: 4px; color: ${colors.accent}; }
  .plate {
    flex: none; padding: 2px 12px; border-top: 8px solid ${colors.plateBand}; border-radius: 6px;
    color: ${colors.textPrimary}; background: ${colors.white};
    font-size: 20px; font-weight: 700; letter-spacing: 1.5px;
  }
  .figures { display: flex; gap: 8px; margin-top: 10px; }
  .figures > div { flex: 1; padding: 12px; border-radius: 12px; background: ${colors.background}; }
  .figures strong { display: block; font-size: 20px; }

  .chart { display: block; width: 100%; }
  .chart text { fill: ${colors.textSecondary}; font-size: 11px; }
  .chart line { stroke: ${colors.border}; }
  .chart polygon { fill: ${colors.accentSurface}; }
  .chart polyline { fill: none; stroke: ${colors.accent}; stroke-width: 2.5; stroke-linejoin: round; }
  .readings { display: flex; flex-wrap: wrap; margin-top: 6px; font-size: 11px; }
  .readings > div { width: 25%; padding: 2px 0; break-inside: avoid; }

  .entries { page-break-inside: avoid; }
  .entries + .entries { page-break-before: always; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  thead { display: table-header-group; }
  tr { break-inside: avoid; }
  th, td { padding: 8px; text-align: left; vertical-align: top; }
  th { background: ${colors.surfaceMuted}; }
  td { border-bottom: 1px solid ${colors.border}; }
  .date { width: 90px; }
  .km { width: 94px; padding-right: 14px; text-align: right; }
  .workshop { width: 170px; }
  .cost { width: 104px; text-align: right; }
  .notes { white-space: pre-line; }
  .verified { color: ${colors.success}; font-size: 11px; font-weight: 700; }
  .total { padding: 10px 8px 0; text-align: right; break-before: avoid; }
  .empty { padding: 18px; border-radius: 12px; background: ${colors.background}; }
  footer { margin-top: 20px; font-size: 10.5px; break-inside: avoid; }
`;
