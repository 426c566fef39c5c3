/** The available quotes, in display order. `symbol` is Yahoo Finance's. */
export const TICKERS = [
  { symbol: '^OMX', label: 'OMXS30', isIndex: true },
  { symbol: '^GSPC', label: 'S&P 500', isIndex: true },
  { symbol: 'BTC-USD', label: 'Bitcoin', isIndex: false },
];
