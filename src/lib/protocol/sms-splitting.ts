import { fitsInOneSms } from './sms-length';

type GroupRenderer<T> = (group: T[]) => string;

/** Finds, by binary search, how many leading `items` fit in one SMS. Returns at least 1. */
function countFittingItems<T>(items: T[], renderGroup: GroupRenderer<T>): number {
  let lowerBound = 1;
  let upperBound = items.length;
  while (lowerBound < upperBound) {
    const itemCount = Math.ceil((lowerBound + upperBound) / 2);
    if (fitsInOneSms(renderGroup(items.slice(0, itemCount)))) {
      lowerBound = itemCount;
    }
    else {
      upperBound = itemCount - 1;
    }
  }
  return lowerBound;
}

/** Splits `items`, in order, into the fewest groups whose text fits in one SMS. An oversized item is a group of its own. */
export function splitIntoSmsGroups<T>(items: T[], renderGroup: GroupRenderer<T>): T[][] {
  if (items.length === 0) {
    return [];
  }
  const itemCount = countFittingItems(items, renderGroup);
  return [items.slice(0, itemCount), ...splitIntoSmsGroups(items.slice(itemCount), renderGroup)];
}
