import { useEffect, useMemo, useState } from 'react';
import { selectShardNames } from '../sync/selectRecords.js';
import { useRecords } from './useRecords.js';
import { useReplicaState } from './useSession.js';

/** Bounds how long a write can wait behind one step through months that add no rows. */
const MAX_MONTHS_PER_STEP = 6;

/**
 * Loads the records of a dated `type` month by month, backwards from the date `to`, until
 * `buildRows(records)` has `pageSize` rows. `loadMore()` asks for another `pageSize`.
 * Returns `{records, rows, from, isLoading, loadMore}`; `from` is the first loaded date, or
 * undefined once the whole history is loaded.
 */
export function usePagedRecords(type, { to, isPhotoQuery, pageSize, buildRows }) {
  const [monthCount, setMonthCount] = useState(1);
  const [minRowCount, setMinRowCount] = useState(pageSize);
  const from = useReplicaState((state) => {
    const months = selectShardNames(state, type, { to, isPhotoQuery });
    return months.length > monthCount ? `${months.at(-monthCount)}-01` : undefined;
  });
  const { records, isLoading } = useRecords(type, { from, to, isPhotoQuery });
  const rows = useMemo(() => buildRows(records), [buildRows, records]);
  const needsMoreRows = from !== undefined && rows.length < minRowCount;

  useEffect(() => {
    if (isLoading || !needsMoreRows) return;
    setMonthCount(monthCount + Math.min(monthCount, MAX_MONTHS_PER_STEP));
  }, [isLoading, needsMoreRows, monthCount]);

  return {
    records,
    rows,
    from,
    isLoading: isLoading || needsMoreRows,
    loadMore: () => setMinRowCount(rows.length + pageSize),
  };
}
