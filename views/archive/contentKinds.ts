import type {IconName} from '../../components/Icon';
import {RECORD_KINDS, type RecordReference} from '../../domain/records';

export const CONTENT_KINDS = [...RECORD_KINDS, 'photo'] as const;

export type ContentKind = (typeof CONTENT_KINDS)[number];

export const CONTENT_ICONS: Record<ContentKind, IconName> = {
  document: 'idcard',
  hunt: 'calendar',
  dayReport: 'form',
  ground: 'environment',
  photo: 'picture',
};

export function countContent(
  kind: ContentKind,
  records: RecordReference[],
  photoCount: number = 0,
): number {
  return kind === 'photo'
    ? photoCount
    : records.filter(({recordKind}) => recordKind === kind).length;
}
