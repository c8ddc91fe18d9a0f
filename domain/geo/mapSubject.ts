import {type CalendarDate, toCalendarDate} from '../calendarDate';
import type {Ground} from '../grounds/ground';
import type {Hunt} from '../hunts/hunt';
import {getHuntStandPosition, getMeetingPosition} from './huntStand';

export type HuntTarget = 'stand' | 'meetingPoint';

/** What the user asked the Map tab to show, and on which day. */
export type MapFocus = {date: CalendarDate} & (
  | {groundId: string}
  | {huntId: string; target: HuntTarget}
);

export interface MapSubject {
  ground: Ground | null;
  hunt: Hunt | null;
  /** Set when the user asked for that point of `hunt`. */
  target: HuntTarget | null;
}

function hasPin(hunt: Hunt): boolean {
  return (
    (getHuntStandPosition(hunt, null) ?? getMeetingPosition(hunt)) !== null
  );
}

/**
 * The focus if it is from today and its record exists; otherwise today's or
 * the next hunt with a ground; otherwise the first of `grounds`.
 */
export function getMapSubject(
  grounds: Ground[],
  hunts: Hunt[],
  today: CalendarDate,
  focus: MapFocus | null,
): MapSubject | null {
  const findGround = (id: string | null): Ground | null =>
    grounds.find(ground => ground.id === id) ?? null;
  const upcomingHunts = hunts
    .filter(hunt => toCalendarDate(hunt.startsAt) >= today)
    .sort((first, second) => first.startsAt - second.startsAt);

  function getHuntSubject(
    hunt: Hunt | undefined,
    target: HuntTarget | null = null,
  ): MapSubject | null {
    return hunt ? {ground: findGround(hunt.groundId), hunt, target} : null;
  }

  function getGroundSubject(ground: Ground | null): MapSubject | null {
    const hunt = upcomingHunts.find(({groundId}) => groundId === ground?.id);
    return ground ? {ground, hunt: hunt ?? null, target: null} : null;
  }

  function getFocusedSubject(): MapSubject | null {
    if (focus?.date !== today) {
      return null;
    }
    return 'huntId' in focus
      ? getHuntSubject(
          hunts.find(({id}) => id === focus.huntId),
          focus.target,
        )
      : getGroundSubject(findGround(focus.groundId));
  }

  const nextHunt = upcomingHunts.find(
    hunt =>
      findGround(hunt.groundId) ||
      (toCalendarDate(hunt.startsAt) === today && hasPin(hunt)),
  );
  return (
    getFocusedSubject() ??
    getHuntSubject(nextHunt) ??
    getGroundSubject(grounds[0] ?? null) ??
    getHuntSubject(upcomingHunts.find(hasPin))
  );
}
