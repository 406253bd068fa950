import { html } from './markup';

// Black on white with no fills, because printers leave out backgrounds by default.
export const DOCUMENT_STYLE = html`<style>
  @page {
    margin: 14mm;
  }
  body {
    margin: 0;
    font:
      10pt/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    color: #000;
    background: #fff;
    overflow-wrap: anywhere;
  }
  h1 {
    margin: 0;
    font-size: 20pt;
    line-height: 1.2;
  }
  h2 {
    margin: 14pt 0 0;
    font-size: 12pt;
  }
  p {
    margin: 2pt 0;
  }
  small,
  th,
  dt {
    font-size: 8.5pt;
    color: #444;
  }
  small {
    display: block;
  }
  dl {
    display: flex;
    gap: 22pt;
    margin: 10pt 0;
  }
  dd {
    margin: 0;
    font-weight: bold;
    overflow-wrap: break-word;
  }
  table {
    width: 100%;
    margin: 6pt 0 12pt;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 4pt 5pt;
    text-align: left;
    vertical-align: top;
  }
  th {
    border-bottom: 1.5pt solid #000;
  }
  td {
    border: 0.5pt solid #888;
  }
  tr,
  footer {
    break-inside: avoid;
  }
  footer p {
    margin-bottom: 12pt;
  }
  .needs {
    color: inherit;
    font-style: italic;
  }
  .index {
    width: 18pt;
  }
  .time {
    width: 47pt;
  }
  .cancelled {
    color: #555;
    text-decoration: line-through;
  }
  .notice {
    margin: 8pt 0;
    padding: 6pt;
    border: 1.5pt solid #000;
    font-weight: bold;
  }
</style>`;
