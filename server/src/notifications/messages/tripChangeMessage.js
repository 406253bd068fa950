import { formatDate, formatList, groupBy, listDistinct } from '@ridebell/domain';
import { formatFirstNames, joinSentences } from './phrases.js';

const MAX_LISTED_DATE_COUNT = 3;

function formatDates(dates) {
  if (dates.length <= MAX_LISTED_DATE_COUNT) return formatList(dates.map(formatDate));
  return `${dates.length} dates from ${formatDate(dates[0])} to ${formatDate(dates.at(-1))}`;
}

function getOutcomeWord(phrases) {
  if (phrases.every((phrase) => phrase.isBooking)) return 'booked';
  return phrases.every((phrase) => phrase.isRemoval) ? 'removed' : 'changed';
}

/** Returns one `{ title, body }` for phrases, each with its `date`. Equal phrases share a sentence. */
export function createTripChangeMessage(phrases, riders) {
  const majorPhrasesFirst = [
    ...phrases.filter((phrase) => !phrase.isMinor),
    ...phrases.filter((phrase) => phrase.isMinor),
  ];
  const sentences = [...groupBy(majorPhrasesFirst, (phrase) => phrase.text)].map(
    ([text, group]) => {
      const dates = listDistinct(group.map((phrase) => phrase.date)).sort();
      return `${text} on ${formatDates(dates)}.`;
    },
  );
  const isPlural = listDistinct(phrases.map((phrase) => phrase.manifestId)).length > 1;
  const title = `${isPlural ? 'Trips' : 'Trip'} ${getOutcomeWord(phrases)}`;
  return {
    title: riders.length > 0 ? `${title} for ${formatFirstNames(riders)}` : title,
    body: joinSentences(sentences),
  };
}
