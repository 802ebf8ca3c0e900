import type { NetworkMonitor } from '@/shared/api/services';

import type { ScenarioStore } from '../scenario';

export function createSwitchableNetwork(scenario: ScenarioStore): NetworkMonitor {
  return {
    subscribe(listener) {
      const report = () => listener(scenario.getState().fault !== 'offline');
      report();
      return scenario.subscribe(report);
    },
  };
}
