const TAGS = [
  { label: 'Lowest price', tone: 'success', getScore: quote => -quote.total_kobo },
  { label: 'Fastest', tone: 'info', getScore: quote => -quote.days },
  { label: 'Top rated', tone: 'primary', getScore: quote => quote.artisan.rating_avg },
];

/** Returns a `{ label, tone }` for each way in which `quote` beats some of `quotes` and loses to none. */
export function listQuoteTags(quote, quotes) {
  return TAGS.filter(({ getScore }) => {
    const scores = quotes.map(getScore);
    return getScore(quote) === Math.max(...scores) && getScore(quote) > Math.min(...scores);
  });
}
