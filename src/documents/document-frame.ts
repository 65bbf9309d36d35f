import type { Words } from '@/i18n/words';
import { bedText } from '@/patients/describe';
import type { PageSetup } from '@/ports/print';
import type { PlainPatient } from '@/tables/patient-table';
import { calendarDate } from '@/time/calendar';
import { PALETTES } from '@/ui/palette';
import { fields, Markup, markup, type Content } from './markup';
import { fullTime, identityFacts, safetyFacts } from './record-text';

export interface PrintContext {
  words: Words;
  now: Date;
  paper: PageSetup;
  /** When the records were copied, if they come from a file and not from the live notebook. */
  asOf?: Date;
}

const { ink, card, soft, outline, well } = PALETTES.light;

/** Text is laid out far more slowly in a font that the engine has to fall back on. */
const ARABIC_FONTS = '"Geeza Pro", "Segoe UI", "Noto Sans Arabic", -apple-system, sans-serif';

// Black, white and grey only, since wards print in black and white.
const frameStyle = ({ width, height, margin }: PageSetup): string => `
@page {
  size: ${width}pt ${height}pt; margin: ${margin}pt;
  @bottom-center { content: counter(page) " / " counter(pages); direction: ltr; font: 7.5pt sans-serif }
}
:root { --ink: ${ink}; --paper: ${card}; --soft: ${soft}; --rule: 0.5pt solid ${outline}; --well: ${well} }
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body {
  font: 9pt/1.35 -apple-system, Roboto, "Segoe UI", "Noto Sans", "Noto Sans Arabic", "Geeza Pro", sans-serif;
  color: var(--ink); background: var(--paper); overflow-wrap: anywhere; -webkit-text-size-adjust: none
}
@media screen { body { max-width: ${width}pt; margin: auto; padding: ${margin}pt } }
table { width: 100%; border-spacing: 0; table-layout: fixed }
th, td { text-align: start; vertical-align: top }
thead, .part { break-inside: avoid }
p { white-space: pre-wrap }
p[dir="rtl"] { font-family: ${ARABIC_FONTS} }
h1 { font-size: 14pt; line-height: 1.25 }
h3, .quiet { font-size: 7.5pt; color: var(--soft) }
.sheet + .sheet { margin-top: 16pt }
.masthead { margin-bottom: 6pt; padding-bottom: 4pt; border-bottom: 1.5pt solid }
.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt }
.spread > :last-child { flex: none; max-width: 45% }
.safety { display: flex; flex-wrap: wrap; column-gap: 14pt }
.severity { padding: 0 5pt; border: var(--rule); border-radius: 3pt; font-size: 8pt; text-transform: uppercase }
.severity.watcher { border: 1.5pt solid; font-weight: 700 }
.severity.unstable { border: 1.5pt solid var(--ink); background: var(--ink); color: var(--paper); font-weight: 700 }
.tasks p { padding-inline-start: 10pt; text-indent: -10pt }
.tasks p::before, .box { content: ""; display: inline-block; width: 6.5pt; height: 6.5pt; border: 0.6pt solid }
.tasks p::before { margin-inline-end: 3.5pt }`;

/**
 * A whole document. Its policy lets nothing load, as the print engine's web view can reach the network. The title
 * can become a file name, so it never names a patient.
 */
export function documentHtml(
  { title, style, body }: { title: string; style: string; body: Content },
  { words, paper }: PrintContext,
): string {
  return markup`<!DOCTYPE html>
<html lang="${words.language}" dir="${words.direction}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${new Markup(frameStyle(paper) + style)}</style>
</head>
<body>${body}</body>
</html>`.html;
}

interface Masthead {
  subject: string;
  kind: string;
  facts: readonly (string | false)[];
}

/** Content under a masthead. It is a table because a table's head is repeated on each page. */
export function sheet({ subject, kind, facts }: Masthead, content: Content, context: PrintContext): Markup {
  const { words, now, asOf } = context;
  return markup`<table class="sheet" role="presentation">
<thead><tr><td><header class="masthead">
<template>${fields([subject, ...facts])}</template>
<div class="spread"><h1><bdi>${subject}</bdi></h1><b><bdi>${kind}</bdi></b></div>
<div class="spread"><span>${fields(facts)}</span><span>${words.documents.printed(fullTime(now, words))}</span></div>
${asOf && markup`<b>${words.documents.asOf(fullTime(asOf, words))}</b>`}
<div class="quiet">${words.documents.confidential}</div>
</header></td></tr></thead>
<tbody><tr><td>${content}</td></tr></tbody>
</table>`;
}

/** The masthead of a document that has only one, as a line. Users' text is escaped, so it can't pass for one. */
export function runningHead(html: string): Markup | null {
  const [only, another] = html.matchAll(/<template>(.*?)<\/template>/gs);
  return only && !another ? new Markup(only[1]!) : null;
}

/** Names the patient on each page of a document that is about them alone. */
export function patientMasthead(
  { patient, areaName }: { patient: PlainPatient; areaName: string },
  kind: string,
  { words, now }: Pick<PrintContext, 'words' | 'now'>,
): Masthead {
  const place = patient.status === 'active' ? bedText(patient, words) : words.patients.discharge.status;
  return { subject: patient.name, kind, facts: [areaName, place, ...identityFacts(patient, calendarDate(now), words)] };
}

export function safetyLine(patient: PlainPatient, words: Words): Markup {
  const facts = safetyFacts(patient, words).map(
    ({ label, text }) => markup`<span>${words.documents.labelled(label, '')}<b><bdi>${text}</bdi></b></span>`,
  );
  return markup`<div class="safety">${facts}</div>`;
}
