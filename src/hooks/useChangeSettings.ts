import type { Settings } from '../lib/models/settings';
import { useServices } from './appContext';
import { useWrite } from './useWrite';

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const { repository } = useServices();
  const runWrite = useWrite();
  return (changes) => void runWrite(() => repository.setSettings(changes));
}
