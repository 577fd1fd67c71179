import { Figures } from '@/components/ui/Figures';
import { formatDistance } from '@/lib/format/distance';
import { formatDuration } from '@/lib/format/time';
import { useSettings } from '@/lib/settings/settings';
import type { Trip } from '@/lib/trip/trip';

export function TripFigures({ trip: { startedAt, endedAt, distanceM } }: { trip: Trip }) {
  const { units } = useSettings();
  const tookMs = Date.parse(endedAt ?? startedAt) - Date.parse(startedAt);
  return (
    <Figures
      figures={{ Time: formatDuration(tookMs), Distance: formatDistance(distanceM, units) }}
    />
  );
}
