import { buildFacetTerm, FACET_FIELDS } from './schema';
import type { operations } from '../api/schema.generated';
import type { SqlValue } from '../database/database.service';

export type IndexQuery = NonNullable<operations['listPlaces']['parameters']['query']>;

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

export interface Selection {
  table: SqlFragment;
  conditions: SqlFragment[];
}

const RANGE_CONDITIONS = [
  ['minLengthM', 'length_m >= ?'],
  ['maxLengthM', 'length_m <= ?'],
  ['minGainM', 'gain_m >= ?'],
  ['maxGainM', 'gain_m <= ?'],
  ['maxPriceUsd', 'price_usd <= ?'],
] as const;

/** Lowercase alphanumeric tokens without accents or apostrophes, as the server indexes them. */
function tokenizeQuery(text = ''): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]|['‘’ʻ]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Returns, for each filtered facet, the terms of which an entry must have one. */
function listFacetAlternatives(query: IndexQuery): string[][] {
  return FACET_FIELDS.map((field) =>
    [query[field] ?? []].flat().map((value) => buildFacetTerm(field, value)),
  ).filter((terms) => terms.length > 0);
}

export function buildRangeConditions(query: IndexQuery): SqlFragment[] {
  return RANGE_CONDITIONS.flatMap(([name, sql]) =>
    query[name] === undefined ? [] : [{ sql, parameters: [query[name]] }],
  );
}

/** Text and facet conditions that test each row, for queries that read few rows. */
export function buildScanConditions(query: IndexQuery): SqlFragment[] {
  return [
    ...listFacetAlternatives(query).map((terms) => ({
      sql: terms.map(() => 'instr(entries.facets, ?)').join(' OR '),
      parameters: terms,
    })),
    ...tokenizeQuery(query.q).map((token) => ({
      sql: 'instr(words, ?)',
      parameters: [` ${token}`],
    })),
  ];
}

/** The same conditions over the whole table, with FTS5 narrowing the rows that are read. */
export function buildIndexedSelection(query: IndexQuery): Selection {
  const { kind } = query;
  // Most places are trails, so that term would cost more to intersect than it saves.
  const selectiveQuery = { ...query, kind: kind === 'trail' ? undefined : kind };
  const clauses = [
    ...tokenizeQuery(query.q).map((token) => `words:"${token}"*`),
    ...listFacetAlternatives(selectiveQuery).map((terms) => `(${terms.join(' OR ')})`),
  ];
  return {
    table:
      clauses.length === 0
        ? { sql: 'entries', parameters: [] }
        : {
            sql: 'entry_terms(?) CROSS JOIN entries ON row_id = entry_terms.rowid',
            parameters: [clauses.join(' AND ')],
          },
    conditions: buildScanConditions({ kind }),
  };
}

export function joinConditions(conditions: SqlFragment[]): SqlFragment {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(' AND ') || 'TRUE',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
