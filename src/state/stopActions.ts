import { EQUAL_DISTANCE_TOLERANCE_M } from '@core/geometry';
import type { Stop } from '@core/models';
import { deleteStop, insertStops, updateStop } from '@data/repositories/stopRepository';
import type { SqlConnection } from '@lib/sql';

import type { OpenRouteState } from './openRouteState';
import { createStop, normalizeName, normalizeNote } from './routeRecords';
import { type RouteActionContext, type RouteSession, throwIfLineChanged } from './routeSession';
import { writeRouteEdit } from './routesStore';

type StopActions = Pick<OpenRouteState, 'addStop' | 'updateStop' | 'removeStop' | 'restoreStop'>;

export function createStopActions(context: RouteActionContext): StopActions {
  const { services, removedStops, enqueueMutation, getSession, publishEdit } = context;

  async function writeStops(
    session: RouteSession,
    writeRows: (connection: SqlConnection) => Promise<void>,
  ): Promise<void> {
    publishEdit(await writeRouteEdit(context, session.contents.route.id, {}, writeRows), session);
  }

  return {
    async addStop({ place, projection, name }) {
      const session = getSession();
      const { route, polyline } = session.contents;
      const isSamePass = ({ placeId, distAlongM }: Stop) =>
        placeId === place.placeId &&
        Math.abs(distAlongM - projection.distAlongM) < EQUAL_DISTANCE_TOLERANCE_M;

      return enqueueMutation(async () => {
        throwIfLineChanged(session, polyline);
        const existingStop = session.contents.stops.find(isSamePass);
        if (existingStop) return existingStop;

        const id = services.generateUuid();
        const stop = createStop({ ...place, ...projection, id, routeId: route.id, name });
        await writeStops(session, (connection) => insertStops(connection, [stop]));
        const supersededStop = Array.from(removedStops.values()).find(
          (removedStop) => removedStop.routeId === route.id && isSamePass(removedStop),
        );
        if (supersededStop) removedStops.delete(supersededStop.id);
        return stop;
      });
    },

    async updateStop(stopId, { name, note, overnightDepartureMin }) {
      const session = getSession();
      const changes = {
        name: name === undefined ? undefined : normalizeName(name),
        note: note === undefined ? undefined : normalizeNote(note),
        overnightDepartureMin,
      };
      await enqueueMutation(() =>
        writeStops(session, (connection) => updateStop(connection, stopId, changes)),
      );
    },

    async removeStop(stopId) {
      const session = getSession();
      await enqueueMutation(async () => {
        const stop = session.contents.stops.find(({ id }) => id === stopId);
        if (!stop) return;
        await writeStops(session, (connection) => deleteStop(connection, stopId));
        removedStops.set(stopId, stop);
      });
    },

    restoreStop(stopId) {
      return enqueueMutation(async () => {
        const stop = removedStops.get(stopId);
        if (!stop) return;
        const insertStop = (connection: SqlConnection) => insertStops(connection, [stop]);
        publishEdit(await writeRouteEdit(context, stop.routeId, {}, insertStop));
        removedStops.delete(stopId);
      });
    },
  };
}
