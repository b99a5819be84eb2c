export const LOG_STYLESHEET = `
  @page { size: A4; margin: 18mm }
  @page {
    @bottom-right { content: counter(page) " / " counter(pages); font: 8pt Helvetica, Arial, sans-serif }
  }

  * { box-sizing: border-box; margin: 0 }
  body {
    /* The page area clips a border that lies on its edge. */
    padding: 0 1px;
    color: #000;
    font: 10pt/1.35 Helvetica, Arial, sans-serif;
    overflow-wrap: break-word;
    -webkit-text-size-adjust: none;
  }
  h1 {
    padding-bottom: 3mm;
    border-bottom: 1.5pt solid;
    font-size: 14pt;
    letter-spacing: 0.5pt;
    text-align: center;
    text-transform: uppercase;
  }
  table { width: 100%; border-spacing: 0; table-layout: fixed }
  th, td { text-align: left; vertical-align: top }
  tbody, tr, footer { break-inside: avoid }

  .details { margin: 4mm 0 }
  .details th, .details td { padding: 0.5mm 0 }
  .details th { width: 36mm; font-weight: normal }
  .details .separator { width: 4mm }

  .entries { font-size: 9.5pt }
  .entries th, .entries td { padding: 1.5mm 2mm; border: solid; border-width: 0 0.75pt 0.75pt 0 }
  .entries .first { border-left-width: 0.75pt; text-align: center }
  .entries th {
    border-top-width: 0.75pt;
    background: #eee;
    text-align: center;
    vertical-align: middle;
    -webkit-print-color-adjust: exact;
  }
  .entries p { white-space: pre-line }
  .entries .topic { font-weight: bold }
  .entries .compact p { font-size: 8pt; line-height: 1.2; white-space: normal }
  .entries .empty { padding: 8mm; font-style: italic }

  footer { padding-top: 7mm; break-before: avoid }
  .signatures td { padding: 0 }
  .signatures td:first-child { width: 55%; padding-right: 10mm }
  .signatures .name { margin-top: 20mm; font-weight: bold; text-decoration: underline }
  .blank { display: flex; margin-bottom: 2mm }
  .blank::after { content: ""; flex: 1; margin-left: 2mm; border-bottom: 0.75pt dotted }
  .footnote { margin-top: 6mm; color: #444; font-size: 7.5pt }
`;
