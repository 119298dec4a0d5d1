import type { Printer, Printout } from '@/types/sharing.types';

function openPages({ html }: Printout): Window {
  const pages = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  if (!pages) throw new Error('The browser blocked the new window');
  return pages;
}

/** Shows the pages in a window of their own, from which the browser can print or save a PDF. */
export const browserPrinter: Printer = {
  async sharePdf(printout) {
    openPages(printout);
  },

  async print(printout) {
    const pages = openPages(printout);
    pages.addEventListener('load', () => pages.print());
  },
};
