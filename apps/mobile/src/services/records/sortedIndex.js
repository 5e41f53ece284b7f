/**
 * A sorted set of `<timestamp>/<record id>` entries, stored as a prefix tree so that no key grows
 * with the history. Each node is one key, and lists the prefixes of its children or its entries.
 */

import { z } from 'zod';
import { forEachInSeries } from '../iteration';
import { buildKey } from './storageKeys';

const nodeSchema = z.array(z.string());

/** @param {{name: string, prefixLengths: number[]}} index One prefix length per tree level. */
export default function openSortedIndex(transaction, ownerId, { name, prefixLengths }) {
  const leafDepth = prefixLengths.length - 1;
  const getNodeKey = prefix => buildKey(ownerId, 'index', prefix ? `${name}/${prefix}` : name);

  async function readChildren(prefixes) {
    const nodes = await transaction.getValues(prefixes.map(getNodeKey), nodeSchema);
    return nodes.flatMap(node => node ?? []);
  }

  /** Adds or removes `entry` at `depth`, then updates the parent if the node appeared or emptied. */
  async function setMembership(entry, isMember, depth = leafDepth) {
    const prefix = entry.slice(0, prefixLengths[depth]);
    const child = entry.slice(0, prefixLengths[depth + 1]);
    const siblings = (await readChildren([prefix])).filter(sibling => sibling !== child);
    const children = isMember ? [...siblings, child].sort() : siblings;
    transaction.setValue(getNodeKey(prefix), children.length > 0 ? children : null);
    if (depth > 0 && siblings.length === 0) {
      await setMembership(entry, isMember, depth - 1);
    }
  }

  async function listEntriesFrom(minEntry, prefixes = [''], depth = 0) {
    const children = (await readChildren(prefixes)).filter(
      child => child >= minEntry.slice(0, child.length),
    );
    return depth === leafDepth ? children : listEntriesFrom(minEntry, children, depth + 1);
  }

  async function listEntriesBefore(cursor, limit, prefix = '', depth = 0) {
    const children = (await readChildren([prefix])).filter(child => !cursor || child < cursor);
    children.reverse();
    if (depth === leafDepth) {
      return children.slice(0, limit);
    }
    const entries = [];
    await forEachInSeries(children, async child => {
      if (entries.length < limit) {
        entries.push(
          ...(await listEntriesBefore(cursor, limit - entries.length, child, depth + 1)),
        );
      }
    });
    return entries;
  }

  return {
    addEntry: entry => setMembership(entry, true),
    removeEntry: entry => setMembership(entry, false),
    /** Resolves to the entries at or after the timestamp `since`, oldest first. */
    listEntries: (since = '') => listEntriesFrom(since),
    /** Resolves to at most `limit` entries before the entry `cursor`, newest first. */
    listNewestEntries: ({ cursor = null, limit }) => listEntriesBefore(cursor, limit),
  };
}
