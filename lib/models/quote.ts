export interface Quote {
  id: string;
  text: string;
  source: string;
}

/** The quote at a position on an endless ring, so that the next position is always another quote. */
export const quoteAt = (quotes: Quote[], position: number) => quotes[position % quotes.length];
