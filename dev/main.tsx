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
