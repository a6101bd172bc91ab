import { formatEntryTypes } from '../../utils/maintenance';

// CSS pixels, matching reportStyles. A page is 1,016 high, less the heading and the table header.
const ROWS_HEIGHT_PER_PAGE = 930;
const ROW_PADDING = 17;
const LINE_HEIGHT = 17.5;
const TEXT_WIDTHS = { service: 316, serviceBesideCost: 212, workshop: 154 };
// Wider than the average character, to allow for capitals, word wrapping and other fonts.
const CHARACTER_WIDTH = 8;
const VERIFIED_LINE_COUNT = 2;

/**
 * Splits `entries` into arrays that each fit one page. WebKit, which prints on iOS, does not
 * repeat a table header after a page break, so each page needs a table of its own.
 */
export default function paginateEntries(entries, options) {
  const pages = [];
  let remainingHeight = 0;
  for (const entry of entries) {
    const rowHeight = estimateRowHeight(entry, options);
    if (rowHeight > remainingHeight) {
      pages.push([]);
      remainingHeight = ROWS_HEIGHT_PER_PAGE;
    }
    pages.at(-1).push(entry);
    remainingHeight -= rowHeight;
  }
  return pages;
}

function estimateRowHeight(entry, { showsCosts, showsNotes }) {
  const serviceWidth = showsCosts ? TEXT_WIDTHS.serviceBesideCost : TEXT_WIDTHS.service;
  const serviceLineCount =
    estimateLineCount(formatEntryTypes(entry), serviceWidth) +
    (showsNotes ? estimateLineCount(entry.notes, serviceWidth) : 0);
  const workshopLineCount =
    Math.max(1, estimateLineCount(entry.workshopName, TEXT_WIDTHS.workshop)) +
    (entry.isVerified ? VERIFIED_LINE_COUNT : 0);
  return ROW_PADDING + LINE_HEIGHT * Math.max(serviceLineCount, workshopLineCount);
}

function estimateLineCount(text, width) {
  if (!text) return 0;
  return text
    .split('\n')
    .map((paragraph) => Math.max(1, Math.ceil((paragraph.length * CHARACTER_WIDTH) / width)))
    .reduce((total, lineCount) => total + lineCount);
}
