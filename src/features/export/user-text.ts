import { markup, type Markup } from './markup';

/** The Hebrew, Arabic and Syriac blocks, with their presentation forms. */
const RTL_RANGES = '\\u0590-\\u08FF\\uFB1D-\\uFDFF';
/** Right-to-left words and the punctuation between them, as one capture group. */
const RTL_RUN = new RegExp(`([${RTL_RANGES}]+(?:[^\\p{L}${RTL_RANGES}]+[${RTL_RANGES}]+)*)`, 'u');
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

/**
 * A line with Latin letters reads left to right even when it starts with Hebrew. Isolating its
 * Hebrew runs keeps the numbers and punctuation next to them in the typed order.
 */
function renderLine(line: string): Markup {
  if (line === '') return markup`<span class="line"><br></span>`;
  if (!/[a-z]/i.test(line)) return markup`<span class="line" dir="auto">${line}</span>`;
  const parts = line
    .split(RTL_RUN)
    .map((part, index) => (index % 2 === 1 ? markup`<bdi>${part}</bdi>` : part));
  return markup`<span class="line" dir="ltr">${parts}</span>`;
}

/** Renders `text` as it was typed, with its line breaks, spaces and reading order. */
export function renderUserText(text: string): Markup {
  return markup`${text.split(LINE_BREAK).map(renderLine)}`;
}
