import { create } from 'zustand';

export const useCalendarFilterStore = create<{ plantId: string | null }>(() => ({ plantId: null }));

export function setCalendarPlantId(plantId: string | null): void {
  useCalendarFilterStore.setState({ plantId });
}
