import { SECOND_MS } from '@thataway/contract';
import { useEffect } from 'react';

import { syncAlerts } from '@/lib/alerts/alerts';
import { setBackgroundSync } from '@/lib/alerts/backgroundSync';
import { discardExpired } from '@/lib/capsules/holding';
import { visits } from '@/lib/collection/visits';
import { reportingFullDisk } from '@/lib/feedback/toast';
import { sendReports } from '@/lib/notes/reports';
import { readSettings, useSettings } from '@/lib/settings/settings';
import { forgetCaches, useStored } from '@/lib/storage/shelf';
import { resumeTrip } from '@/lib/trip/runner';

import { useIsForeground } from './useIsForeground';

const UPKEEP_EVERY_MS = 10 * SECOND_MS;

function keepUp(): void {
  discardExpired();
  void sendReports();
  void reportingFullDisk(syncAlerts);
}

/** What the open app does unasked: resume a trip, expire held capsules, talk to the server. */
export function useUpkeep(): void {
  const isForeground = useIsForeground();
  const { noteAlerts } = useSettings();
  const latestVisitId = useStored(() => visits.ids()[0]);

  useEffect(() => {
    if (!isForeground) return;
    // Started before the first unlock after a reboot, the store read as empty: read it again.
    if (!readSettings().onboarded) forgetCaches();
    resumeTrip();
  }, [isForeground]);

  useEffect(() => {
    if (!isForeground) return;
    keepUp();
    const timer = setInterval(keepUp, UPKEEP_EVERY_MS);
    return () => clearInterval(timer);
  }, [isForeground, latestVisitId]);

  useEffect(() => {
    if (isForeground) void setBackgroundSync(noteAlerts);
  }, [isForeground, noteAlerts]);
}
