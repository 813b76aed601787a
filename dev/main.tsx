import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { GeneSymbolStyle } from './browser/GeneSymbolStyle';
import { HiddenScreenStyle } from './browser/HiddenScreenStyle';
import { simulateFontScale } from './browser/simulateFontScale';
import { createPreviewServices } from './createPreviewServices';
import { createSimulation } from './simulatedDevice/simulation';
import { SimulationPanel } from './simulatedDevice/SimulationPanel';
import { SingleTabGate } from './SingleTabGate';

simulateFontScale();
// Without an icon link, the browser requests /favicon.ico and logs the 404 response as an error.
document.head.append(
  Object.assign(document.createElement('link'), { rel: 'icon', href: 'data:,' }),
);

const simulation = createSimulation();
const services = createPreviewServices(simulation.previewPeerLink);

registerRootComponent(() => (
  <SingleTabGate>
    <GeneSymbolStyle />
    <HiddenScreenStyle />
    <App services={services} />
    <SimulationPanel simulation={simulation} />
  </SingleTabGate>
));
