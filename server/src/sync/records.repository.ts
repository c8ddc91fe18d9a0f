import {Injectable} from '@nestjs/common';
import {MAX_CHANGES_PER_PAGE, MAX_PAGE_BYTES} from '../config/limits.js';
import type {Queryable} from '../database/database.js';
import type {Change} from './sync.schemas.js';

/** Upper bounds on the JSON that surrounds a page's ciphertexts. */
const PAGE_ENVELOPE_BYTES = 256;
const CHANGE_ENVELOPE_BYTES = 128;
const REMOTE_KEY_BYTES = 39;

/** How a change compares with the stored record of the same id. */
export interface MergeResult {
  id: string;
  /** `tied` has the same `updatedAt` and different content. */
  outcome: 'newer' | 'identical' | 'tied' | 'older';
  storedRemoteKeys: string[];
}

interface RecordPage {
  changes: Change[];
  /** Undefined if the page is empty. */
  lastSequence: number | undefined;
}

// The lateral subquery's LIMIT keeps the plan at one index lookup per change,
// however many records the user has.
const MERGE_CHANGES = `
  WITH compared AS (
    SELECT incoming.*, stored.remote_keys AS stored_remote_keys,
      CASE
        WHEN stored.id IS NULL OR incoming.updated_at > stored.updated_at
          THEN 'newer'
        WHEN incoming.updated_at < stored.updated_at THEN 'older'
        WHEN (incoming.deleted, incoming.ciphertext, incoming.remote_keys)
          = (stored.deleted, stored.ciphertext, stored.remote_keys)
          THEN 'identical'
        ELSE 'tied'
      END AS outcome
    FROM (
      SELECT id, updated_at, deleted, ciphertext,
             string_to_array(joined_keys, ',')::uuid[] AS remote_keys
      FROM unnest($3::uuid[], $4::bigint[], $5::boolean[], $6::text[], $7::text[])
        AS batch (id, updated_at, deleted, ciphertext, joined_keys)
    ) AS incoming
    LEFT JOIN LATERAL (
      SELECT * FROM records WHERE user_id = $1 AND id = incoming.id LIMIT 1
    ) AS stored ON true
  ), written AS (
    INSERT INTO records
      (user_id, id, sequence, updated_at, deleted, ciphertext, remote_keys)
    SELECT $1, id, $2 + row_number() OVER (),
           updated_at, deleted, ciphertext, remote_keys
    FROM compared WHERE outcome = 'newer'
    ON CONFLICT (user_id, id) DO UPDATE SET
      sequence = excluded.sequence,
      updated_at = excluded.updated_at,
      deleted = excluded.deleted,
      ciphertext = excluded.ciphertext,
      remote_keys = excluded.remote_keys
    RETURNING sequence
  ), advanced_user AS (
    UPDATE users SET last_sequence = (SELECT max(sequence) FROM written)
    WHERE id = $1 AND EXISTS (SELECT FROM written)
  )
  SELECT id, outcome, to_json(stored_remote_keys) AS "storedRemoteKeys"
  FROM compared WHERE stored_remote_keys IS NOT NULL`;

// octet_length reads a large value's header, not its content.
// `sequence > 0` is the predicate of records_sequence_index.
const SELECT_PAGE = `
  SELECT id, sequence, updated_at AS "updatedAt", deleted, ciphertext,
         to_json(remote_keys) AS "remoteKeys"
  FROM (
    SELECT *, sum(
      octet_length(ciphertext) + $5 + cardinality(remote_keys) * $6
    ) OVER (ORDER BY sequence ROWS UNBOUNDED PRECEDING) AS page_bytes
    FROM (
      SELECT * FROM records
      WHERE user_id = $1 AND sequence > $2 AND sequence > 0
      ORDER BY sequence LIMIT $3
    ) AS candidates
  ) AS measured
  WHERE page_bytes <= $4
  ORDER BY sequence`;

@Injectable()
export class RecordsRepository {
  /**
   * Stores the changes that are newer than their stored copy, numbered from
   * `lastSequence` + 1. Needs the user's row lock, and distinct ids. The result
   * omits changes that had no stored copy.
   */
  async mergeChanges(
    transaction: Queryable,
    userId: string,
    lastSequence: number,
    changes: Change[],
  ): Promise<MergeResult[]> {
    const {rows} = await transaction.query<MergeResult>(MERGE_CHANGES, [
      userId,
      lastSequence,
      changes.map(change => change.id),
      changes.map(change => change.updatedAt),
      changes.map(change => change.deleted),
      changes.map(change => change.ciphertext),
      // PostgreSQL has no jagged arrays.
      changes.map(change => change.remoteKeys.join(',')),
    ]);
    return rows;
  }

  async findPage(
    database: Queryable,
    userId: string,
    afterSequence: number,
  ): Promise<RecordPage> {
    const {rows} = await database.query<Change & {sequence: number}>(
      SELECT_PAGE,
      [
        userId,
        afterSequence,
        MAX_CHANGES_PER_PAGE,
        MAX_PAGE_BYTES - PAGE_ENVELOPE_BYTES,
        CHANGE_ENVELOPE_BYTES,
        REMOTE_KEY_BYTES,
      ],
    );
    return {
      changes: rows.map(({id, updatedAt, deleted, ciphertext, remoteKeys}) => ({
        id,
        updatedAt,
        deleted,
        ciphertext,
        remoteKeys,
      })),
      lastSequence: rows.at(-1)?.sequence,
    };
  }
}
