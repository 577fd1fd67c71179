import { useLocalSearchParams } from 'expo-router';

/** Paths carry a trip's id, never a place's, so a link or a history list tells nothing. */
export const useTripId = (): string => useLocalSearchParams<{ tripId: string }>().tripId;
