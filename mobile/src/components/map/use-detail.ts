import { type Detail, loadDetail } from '@godwit/core/map';
import { useEffect, useState } from 'react';

/** Fine outlines and place names, once a view is close enough to need them. Until they load, the map is drawn without. */
export function useDetail(level: number): Detail | undefined {
  const [detail, setDetail] = useState<Detail>();
  useEffect(() => {
    let wanted = true;
    if (level > 0)
      loadDetail(level).then(
        (loaded) => wanted && setDetail(loaded),
        () => undefined,
      );
    return () => {
      wanted = false;
    };
  }, [level]);
  return detail;
}
