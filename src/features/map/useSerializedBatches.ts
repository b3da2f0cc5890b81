import { useEffect, useMemo, useState } from 'react';

import { createTimeSlicer } from '@core/async/timeSlicer';
import { type FeatureBatch, serializeBatches, serializeFeatures } from '@core/map/geojson';

const NO_FEATURES = serializeFeatures([]);

/**
 * Returns the GeoJSON of `batches`. A single batch is serialized while rendering. Several are
 * serialized in time slices, and the result of the last such run is returned meanwhile.
 */
export function useSerializedBatches(batches: readonly FeatureBatch[]): string {
  const [slicedData, setSlicedData] = useState(NO_FEATURES);
  const immediateData = useMemo(
    () => (batches.length > 1 ? null : serializeFeatures(batches[0]?.() ?? [])),
    [batches],
  );

  useEffect(() => {
    if (batches.length <= 1) return;
    const controller = new AbortController();
    serializeBatches(batches, createTimeSlicer(controller.signal)).then(setSlicedData, (error) => {
      if (!controller.signal.aborted) throw error;
    });
    return () => controller.abort();
  }, [batches]);

  if (immediateData !== null && slicedData !== NO_FEATURES) setSlicedData(NO_FEATURES);
  return immediateData ?? slicedData;
}
