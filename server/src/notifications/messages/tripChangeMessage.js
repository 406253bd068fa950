import { groupBy, listDistinct } from '@ridebell/domain';
import { formatDates, formatFirstNames, joinSentences } from './phrases.js';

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
    ([text, group]) => `${text} on ${formatDates(group.map((phrase) => phrase.date))}.`,
  );
  const isPlural = listDistinct(phrases.map((phrase) => phrase.manifestId)).length > 1;
  const title = `${isPlural ? 'Trips' : 'Trip'} ${getOutcomeWord(phrases)}`;
  return {
    title: riders.length > 0 ? `${title} for ${formatFirstNames(riders)}` : title,
    body: joinSentences(sentences),
  };
}
