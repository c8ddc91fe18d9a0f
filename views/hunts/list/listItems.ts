import {createSelector} from '@reduxjs/toolkit';
import type {DayReport} from '../../../domain/hunts/dayReport';
import type {Hunt} from '../../../domain/hunts/hunt';
import type {Season} from '../../../domain/hunts/seasons';
import {selectOrphanReports} from '../../../store/dayReports';
import {selectHuntSchedule, selectSeasons} from '../../../store/hunts';

interface RowPosition {
  index: number;
  count: number;
}

export type ListItem = {key: string} & (
  | {type: 'title'; title: 'upcoming' | 'past' | 'orphanReports'}
  | {type: 'addHunt'}
  | {type: 'season'; season: Season}
  | ({type: 'hunt'; hunt: Hunt; isUpcoming: boolean} & RowPosition)
  | ({type: 'orphanReport'; report: DayReport} & RowPosition)
);

function createTitleItem(
  title: Extract<ListItem, {type: 'title'}>['title'],
): ListItem {
  return {type: 'title', key: title, title};
}

function createHuntItems(hunts: Hunt[], isUpcoming: boolean): ListItem[] {
  return hunts.map((hunt, index) => ({
    type: 'hunt',
    key: hunt.id,
    hunt,
    isUpcoming,
    index,
    count: hunts.length,
  }));
}

/** Empty when there is no hunt and no report. */
export const selectListItems = createSelector(
  [selectHuntSchedule, selectSeasons, selectOrphanReports],
  ({today, later, past}, seasons, orphanReports): ListItem[] => {
    const upcoming = [...today, ...later];
    if (upcoming.length + past.length + orphanReports.length === 0) {
      return [];
    }

    const items = [
      createTitleItem('upcoming'),
      ...createHuntItems(upcoming, true),
    ];
    if (upcoming.length === 0) {
      items.push({type: 'addHunt', key: 'addHunt'});
    }
    if (orphanReports.length > 0) {
      items.push(createTitleItem('orphanReports'));
    }
    orphanReports.forEach((report, index, {length: count}) =>
      items.push({type: 'orphanReport', key: report.id, report, index, count}),
    );
    for (const season of seasons) {
      items.push({type: 'season', key: `season-${season.startYear}`, season});
      const pastHunts = season.hunts.filter(hunt => !today.includes(hunt));
      if (pastHunts.length > 0) {
        items.push({
          ...createTitleItem('past'),
          key: `past-${season.startYear}`,
        });
      }
      items.push(...createHuntItems(pastHunts, false));
    }
    return items;
  },
);
