import { useRoutesStore } from '@state/stores';

import { DeleteRouteDialog } from './DeleteRouteDialog';
import { RenameRouteDialog } from './RenameRouteDialog';
import { RouteList } from './RouteList';
import { RouteMenu } from './RouteMenu';
import { RoutesEmptyState } from './RoutesEmptyState';
import { useRouteMenu } from './useRouteMenu';

export function RoutesScreen() {
  const routes = useRoutesStore((state) => state.summaries);
  const { target, step, setStep, openMenu, duplicateTarget } = useRouteMenu();
  const closeOverlay = () => setStep(null);

  return (
    <>
      {routes.length === 0 ? (
        <RoutesEmptyState />
      ) : (
        <RouteList routes={routes} onOpenMenu={openMenu} />
      )}
      {target && (
        <>
          <RouteMenu
            visible={step === 'menu'}
            target={target}
            onRename={() => setStep('rename')}
            onDuplicate={duplicateTarget}
            onDelete={() => setStep('delete')}
            onClose={closeOverlay}
          />
          <RenameRouteDialog
            visible={step === 'rename'}
            route={target.route}
            onClose={closeOverlay}
          />
          <DeleteRouteDialog
            visible={step === 'delete'}
            route={target.route}
            onClose={closeOverlay}
          />
        </>
      )}
    </>
  );
}
