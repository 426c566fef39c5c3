import { toStockholmTime } from '../../lib/stockholmTime';

/** Returns `{ article, isFirstOfDay, isLastOfDay }` for sorted articles, by Stockholm's date. */
export const markDayBoundaries = (articles) => {
  const dates = articles.map(({ seenAt }) => toStockholmTime(seenAt).format('YYYY-MM-DD'));
  return articles.map((article, index) => ({
    article,
    isFirstOfDay: dates[index] !== dates[index - 1],
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
};
