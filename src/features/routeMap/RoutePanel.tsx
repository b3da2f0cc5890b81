import { EmptySearchNotice } from '@features/search/EmptySearchNotice';
import { SearchControls } from '@features/search/SearchControls';
import { SearchFailureBanner } from '@features/search/SearchFailureBanner';
import { SearchProgress } from '@features/search/SearchProgress';
import { useSearchView } from '@features/search/useSearchView';
import { SheetSurface } from '@ui/components';

import { ResultsPanel, type ResultsPanelProps } from './ResultsPanel';
import { RouteProfile } from './RouteProfile';

/** The panel under the map while no place or stop is selected. */
export function RoutePanel(props: ResultsPanelProps) {
  const { phase } = useSearchView();
  if (phase === 'results') return <ResultsPanel {...props} />;
  return (
    <SheetSurface showHandle={false}>
      {phase === 'notSearched' && <RouteProfile polyline={props.polyline} showDistanceAxis />}
      {phase === 'empty' && <EmptySearchNotice />}
      <SearchFailureBanner />
      {phase === 'searching' ? (
        <SearchProgress />
      ) : (
        <SearchControls onOpenOptions={props.onOpenOptions} />
      )}
    </SheetSurface>
  );
}
